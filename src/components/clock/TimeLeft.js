import { formatClock, secondsLeft } from '../../domain/clock/clock.js';
import { useClockReading } from '../../hooks/useClockReading';
import { Text } from '../common/Text';

/** The only component that re-renders on a clock tick. */
export const TimeLeft = ({ event, round, as: Figures = Text, ...props }) => (
  <Figures role="timer" {...props}>
    {useClockReading(round, (now) => formatClock(secondsLeft(event, round, now)))}
  </Figures>
);
