import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';
import PlayIcon from '@hugeicons/core-free-icons/PlayIcon';
import { clockState } from '../../domain/clock/clock.js';
import { pauseClock, startClock } from '../../store/actions/clock';
import { IconButton } from '../common/Button';

const ACTION_BY_STATE = {
  ready: { icon: PlayIcon, label: 'Start clock', run: startClock },
  running: { icon: PauseIcon, label: 'Pause clock', run: pauseClock },
  paused: { icon: PlayIcon, label: 'Resume clock', run: startClock },
};

export const ClockButton = ({ event, round, ...props }) => {
  const { run, ...buttonProps } = ACTION_BY_STATE[clockState(round)];
  return <IconButton {...buttonProps} onPress={() => run(event.id, round.number)} {...props} />;
};
