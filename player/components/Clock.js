import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import { clockState, formatClock } from '../../src/domain/clock/clock.js';
import { getWarningBanner } from '../../src/domain/clock/warnings.js';
import { serverNow } from '../following.js';
import { useSecondsLeft } from '../hooks.js';
import { Icon } from './marks.js';

const RESTING = { ready: 'Not started', paused: 'Paused' };

export const Clock = ({ live }) => {
  const seconds = useSecondsLeft(live);
  const resting = RESTING[clockState(live.clock)];
  const warning =
    !resting && getWarningBanner(live, live.clock, serverNow() - live.clock.serverAheadMs);
  return (
    <>
      <p className="clock">
        <span role="timer">{formatClock(seconds)}</span>
        {resting && <small>{resting}</small>}
      </p>
      <div role="status">
        {warning && (
          <p className="clock-warning">
            <Icon icon={Clock01Icon} />
            {warning}
          </p>
        )}
      </div>
    </>
  );
};
