import LinkSquare02Icon from '@hugeicons/core-free-icons/LinkSquare02Icon';
import { Button } from '../../components/common/Button';
import { Checkbox } from '../../components/common/Checkbox';
import { Hero } from '../../components/common/Hero';
import { ListGroup, ListRow } from '../../components/common/ListRow';
import { Options } from '../../components/common/Options';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { lookOf } from '../../components/event/sections';
import { ShowWinnersButton } from '../../components/standings/Podium';
import { getBoardView, getAvailableViews, VIEW_NAMES } from '../../domain/board/views.js';
import { clockRound } from '../../domain/clock/clock.js';
import { useClockReading } from '../../hooks/useClockReading';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { openSecondWindow } from '../../service/display';
import { HAS_MOUSE } from '../../service/pointer';
import { unlockSound } from '../../service/sound';
import { changeBoard } from '../../store/actions/board';
import { notify } from '../../store/notices';

const FOLLOW = {
  value: null,
  label: 'Follow the day',
  hint: 'A welcome, then seats, the clock and standings, and the cards owed, each when it’s needed.',
};

export const BoardControlsScreen = ({ event }) => {
  const go = useEventNavigation(event.id);
  const view = useClockReading(clockRound(event), (now) => getBoardView(event, now));
  const pins = Object.entries(getAvailableViews(event)).map(([value, available]) => ({
    value,
    label: VIEW_NAMES[value],
    hint: 'The board stays on this until you choose “Follow the day”.',
    disabled: !available,
  }));

  const showFullScreen = () => {
    unlockSound();
    go.to('Board');
  };
  const showInNewWindow = () => {
    unlockSound();
    if (openSecondWindow(`/events/${event.id}/board/show`)) return;
    notify('Your browser blocked the window. Allow pop-ups for Windrose, then try again.', {
      tone: 'error',
    });
  };

  const footer = (
    <ButtonBar>
      <Button
        variant={HAS_MOUSE ? 'outline' : 'solid'}
        label="Show board full screen"
        onPress={showFullScreen}
      />
      {HAS_MOUSE && (
        <Button
          icon={LinkSquare02Icon}
          label="Open board in a new window"
          onPress={showInNewWindow}
        />
      )}
    </ButtonBar>
  );

  return (
    <Screen title="Wall Board" width="narrow" footer={footer}>
      <Hero art eyebrow="On the board now" title={VIEW_NAMES[view]}>
        <Text tone="white">
          {HAS_MOUSE
            ? 'Open the board in a new window and drag it to the TV. It follows all that you do here.'
            : 'Mirror this device to a TV, then show the board.'}
        </Text>
      </Hero>
      {event.state === 'finished' && <ShowWinnersButton event={event} />}
      <Options
        label="What to show"
        minWidth={140}
        options={[FOLLOW, ...pins]}
        value={event.board.pinnedView}
        onChange={(pinnedView) => changeBoard(event.id, { pinnedView, showWinners: false })}
      />
      <Checkbox
        label="Hide standings until the awards"
        hint="On the board and the live page. You still see them here."
        value={event.board.hideStandings}
        onChange={(hideStandings) => changeBoard(event.id, { hideStandings })}
      />
      <ListGroup>
        <ListRow
          {...lookOf('Messages')}
          title="Message"
          detail={event.message ?? 'None posted'}
          onPress={() => go.to('Messages')}
        />
      </ListGroup>
    </Screen>
  );
};
