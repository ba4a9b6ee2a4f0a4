import InboxDownloadIcon from '@hugeicons/core-free-icons/InboxDownloadIcon';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Grid, Stack } from '../../components/common/Layout';
import { ListGroup, ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { lookOf } from '../../components/event/sections';
import { LinkDetails } from '../../components/live/LinkDetails';
import { OpenLinks } from '../../components/live/OpenLinks';
import { PLUS_FEATURES } from '../../components/plus/features';
import { OutboxNotice } from '../../components/plus/OutboxNotice';
import { PlusLocked } from '../../components/plus/PlusLocked';
import { countOf } from '../../domain/text.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useLiveLink } from '../../hooks/useLiveLink';
import { useTask } from '../../hooks/useTask';
import { disableLiveLink, enableLiveLink } from '../../store/live/lifecycle';
import { getStoredLink } from '../../store/live/links';
import { LIVE_JOBS } from '../../store/live/sending';
import { usePlusStatus } from '../../store/plus/account';

const VISIBILITY_TEXT =
  'Anyone with the link sees players’ names, seats and scores, the clock and your message. Club IDs and hidden standings are never shared.';

export const LiveShareScreen = ({ event }) => {
  const go = useEventNavigation(event.id);
  const status = usePlusStatus();
  const link = useLiveLink(event.id);
  const [enableLink, isEnabling] = useTask(() => enableLiveLink(event));
  const [disableLink] = useTask(() =>
    disableLiveLink({ id: getStoredLink(event.id).id, eventId: event.id }),
  );

  if (status !== 'active') {
    return (
      <Screen title="Live Share">
        <PlusLocked feature={PLUS_FEATURES.live} />
      </Screen>
    );
  }
  if (!link) {
    return (
      <Screen title="Live Share" width="narrow">
        <OutboxNotice kinds={[LIVE_JOBS.end]} />
        <OpenLinks eventId={event.id} />
        <EmptyState
          {...PLUS_FEATURES.live.iconProps}
          title="The live link is off"
          text={PLUS_FEATURES.live.text}
        >
          <Notice text={VISIBILITY_TEXT} />
          <Button label="Switch on the live link" busy={isEnabling} onPress={enableLink} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title="Live Share">
      <OutboxNotice kinds={Object.values(LIVE_JOBS)} />
      <Grid minWidth={340} most={2} gap="lg">
        <LinkDetails eventId={event.id} link={link} />
        <Stack gap="lg">
          <Notice tone="good" title="The live link is on" text={VISIBILITY_TEXT} />
          <ListGroup>
            <ListRow
              icon={InboxDownloadIcon}
              color="amber"
              title="Approvals"
              detail={`${countOf(link.waiting, 'card')} waiting`}
              onPress={() => go.to('Approvals')}
            />
            <ListRow
              {...lookOf('PrintCentre')}
              title="Print a poster"
              detail="The QR code is also on table tents and the wall board"
              onPress={() => go.to('PrintPreview', { kind: 'livePoster' })}
            />
          </ListGroup>
          <Button variant="danger" label="Switch off the live link" onPress={disableLink} />
        </Stack>
      </Grid>
    </Screen>
  );
};
