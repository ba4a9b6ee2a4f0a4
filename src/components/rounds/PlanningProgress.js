import { usePlanning } from '../../store/actions/seating';
import { Stack } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

export const SearchProgress = ({ value }) => (
  <Stack gap="sm" role="status">
    <Text variant="label" tone="muted">
      Finding the best seating…
    </Text>
    <ProgressBar value={value} />
  </Stack>
);

/** Shows nothing unless this event's seats are being planned. */
export const PlanningProgress = ({ eventId }) => {
  const progress = usePlanning((planning) => planning[eventId]);
  return progress === undefined ? null : <SearchProgress value={progress} />;
};
