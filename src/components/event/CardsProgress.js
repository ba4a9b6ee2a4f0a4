import { currentRound } from '../../domain/event/rounds.js';
import { cardsIn } from '../../domain/event/summary.js';
import { owedTables } from '../../domain/event/tables.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { Card } from '../common/Card';
import { Row, Stack } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Stamp } from '../common/Stamp';
import { Heading, Text } from '../common/Text';

const MAX_TABLES_LISTED = 12;

export const CardsProgress = ({ event, round }) => {
  const go = useEventNavigation(event.id);
  const { tables, received } = cardsIn(round);
  const owed = owedTables(round);
  return (
    <Card>
      <Row wrap spread>
        <Heading>
          {round === currentRound(event) ? 'Score cards' : `Round ${round.number} cards`}
        </Heading>
        <Text variant="strong" tone="green">
          {received} of {tables} in
        </Text>
      </Row>
      <ProgressBar value={received / tables} />
      {owed.length > 0 && (
        <Stack gap="sm">
          <Text variant="caption" tone="muted">
            Waiting for
          </Text>
          <Row wrap>
            {owed.slice(0, MAX_TABLES_LISTED).map((table) => (
              <Stamp
                key={table}
                label={`Table ${table}`}
                onPress={() => go.to('ScoreEntry', { round: round.number, table })}
              />
            ))}
            {owed.length > MAX_TABLES_LISTED && (
              <Text tone="muted">and {owed.length - MAX_TABLES_LISTED} more</Text>
            )}
          </Row>
        </Stack>
      )}
    </Card>
  );
};
