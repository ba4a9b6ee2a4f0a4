import { StyleSheet } from 'react-native';
import { pendingRounds } from '../../domain/changes/plan.js';
import { tablesOf } from '../../domain/event/tables.js';
import { describeQuality } from '../../domain/seating/quality.js';
import { useDraftPlan } from '../../hooks/usePlan';
import { useTask } from '../../hooks/useTask';
import { adoptPlan } from '../../store/actions/seating';
import { reasonFor } from '../../store/notices';
import { space } from '../../theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Grid, Stack } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { SearchProgress } from './PlanningProgress';

const PlanSummary = ({ title, event }) => {
  const { tone, headline, notes } = describeQuality(event);
  return (
    <Card filled style={styles.summary}>
      <Text variant="label" tone="muted">
        {title}
      </Text>
      <Text variant="strong" tone={tone === 'good' ? 'green' : 'ink'}>
        {headline}
      </Text>
      {notes.map((note) => (
        <Text key={note} variant="caption">
          {note}
        </Text>
      ))}
    </Card>
  );
};

const countThreeHandedTables = (event) =>
  pendingRounds(event)
    .flatMap(tablesOf)
    .filter(({ seats }) => seats.length === 3).length;

/** Shows the current plan next to a new one in `rotation`, with a button that adopts the new plan. */
export const PlanComparison = ({ event, rotation, titles, adoptLabel, onAdopted }) => {
  const { base, draft, error, progress } = useDraftPlan(event, rotation);
  const [adoptDraft, isAdopting] = useTask(async () => {
    if (await adoptPlan(base, draft)) onAdopted?.();
  });
  if (error) return <Notice tone="error" text={reasonFor(error)} />;

  const [currentCount, draftCount] = [event, draft ?? event].map(countThreeHandedTables);
  return (
    <Stack gap="sm">
      <Grid minWidth={140} most={2} gap="sm">
        <PlanSummary title={titles[0]} event={event} />
        {draft ? (
          <PlanSummary title={titles[1]} event={draft} />
        ) : (
          <Card filled style={styles.summary}>
            <SearchProgress value={progress} />
          </Card>
        )}
      </Grid>
      {currentCount !== draftCount && (
        <Notice
          text={`Tables of three in the rounds to come: ${currentCount} now, ${draftCount} if replanned.`}
        />
      )}
      {event.printedSlips && (
        <Notice tone="warning" text="A new plan means printing every player’s slip again." />
      )}
      <Button
        variant="outline"
        small
        label={adoptLabel}
        disabled={!draft}
        busy={isAdopting}
        onPress={adoptDraft}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({ summary: { flexGrow: 1, gap: 2, padding: space.md } });
