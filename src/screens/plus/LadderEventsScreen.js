import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Labelled } from '../../components/common/Labelled';
import { Row } from '../../components/common/Layout';
import { Chip } from '../../components/common/Pill';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { ShowMore } from '../../components/common/ShowMore';
import { PLUS_FEATURES } from '../../components/plus/features';
import { OutboxNotice } from '../../components/plus/OutboxNotice';
import { formatDay } from '../../domain/dates.js';
import { listLadderEvents } from '../../domain/plus/ladder.js';
import { useLibrary } from '../../store/library';
import { useAccount } from '../../store/plus/account';
import { LADDER_JOB, removeEventFromLadder, sendEventToLadder } from '../../store/plus/ladder';
import { useJobs } from '../../store/plus/outbox';

const STATUS_CHIPS = {
  unsent: { label: 'Not sent' },
  sent: { label: 'On the ladder', tone: 'good' },
  changed: { label: 'Changed since', tone: 'warning' },
};

const LadderEventCard = ({ event: { id, name, date, status, sendable }, isQueued }) => (
  <Card>
    <Row>
      <Labelled title={name} detail={formatDay(date)} />
      <Chip {...(isQueued ? { label: 'Sending…' } : STATUS_CHIPS[status])} />
    </Row>
    <ButtonBar>
      {status !== 'unsent' && (
        <Button
          variant="outline"
          small
          label="Take back"
          disabled={isQueued}
          onPress={() => removeEventFromLadder(id)}
        />
      )}
      {sendable && status !== 'sent' && (
        <Button
          small
          label={status === 'changed' ? 'Send again' : 'Send'}
          disabled={isQueued}
          onPress={() => sendEventToLadder(id)}
        />
      )}
    </ButtonBar>
  </Card>
);

export const LadderEventsScreen = () => {
  const ladder = useAccount((account) => account.ladder);
  const summaries = Object.values(useLibrary((library) => library.summaries));
  const queuedIds = useJobs(LADDER_JOB).map(({ key }) => key);
  const events = listLadderEvents(ladder ?? { events: [] }, summaries);
  return (
    <Screen title="Ladder events" width="narrow">
      <OutboxNotice kinds={[LADDER_JOB]} />
      {events.length === 0 && (
        <EmptyState
          {...PLUS_FEATURES.ladder.iconProps}
          title="No finished events"
          text="Finish an event, then send it to the ladder from here."
        />
      )}
      <ShowMore items={events}>
        {(visible) =>
          visible.map((event) => (
            <LadderEventCard key={event.id} event={event} isQueued={queuedIds.includes(event.id)} />
          ))
        }
      </ShowMore>
    </Screen>
  );
};
