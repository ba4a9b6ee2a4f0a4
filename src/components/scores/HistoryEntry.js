import { StyleSheet } from 'react-native';
import { formatInstant } from '../../domain/dates.js';
import { displayName, playerOf } from '../../domain/event/players.js';
import { roundOf } from '../../domain/event/rounds.js';
import { cardOf } from '../../domain/event/tables.js';
import { cardScores } from '../../domain/scoring/card.js';
import { describeScore, isSameScore } from '../../domain/scoring/draft.js';
import { bringBackCard } from '../../store/actions/scores';
import { space } from '../../theme';
import { Button } from '../common/Button';
import { Card, Rule } from '../common/Card';
import { Labelled } from '../common/Labelled';
import { Row, Stack } from '../common/Layout';
import { Text } from '../common/Text';

const BLANK_SCORE = { points: null, mahjonggs: 0 };

function describeCardChange(event, { before, after }) {
  const findScore = (card, id) =>
    (card && cardScores(card, event.rules).find(({ playerId }) => playerId === id)) ?? BLANK_SCORE;
  const playerIds = new Set([...(before?.playerIds ?? []), ...(after?.playerIds ?? [])]);
  return [...playerIds].map((id) => {
    const [previous, current] = [findScore(before, id), findScore(after, id)];
    return {
      id,
      name: playerOf(event, id) ? displayName(event, id) : 'Removed player',
      previous: before && !isSameScore(previous, current) ? describeScore(previous) : null,
      current: describeScore(current),
    };
  });
}

const CardChange = ({ event, change }) => {
  const round = roundOf(event, change.round);
  const isCurrent =
    JSON.stringify(round && cardOf(round, change.table)) === JSON.stringify(change.before);
  return (
    <Card filled style={styles.card}>
      <Text variant="label" tone="muted">
        Round {change.round}, table {change.table}
      </Text>
      {describeCardChange(event, change).map(({ id, name, previous, current }) => (
        <Row key={id} wrap spread>
          <Text>{name}</Text>
          <Text variant="strong">
            {previous && <Text tone="muted">was {previous}, now </Text>}
            {current}
          </Text>
        </Row>
      ))}
      {change.before && !isCurrent && event.state !== 'finished' && (
        <Button
          variant="outline"
          small
          label="Bring back the old scores"
          onPress={() => bringBackCard(event.id, change.round, change.before)}
        />
      )}
    </Card>
  );
};

export const HistoryEntry = ({ event, entry }) => (
  <Stack gap="sm" style={styles.entry}>
    <Row>
      <Labelled title={entry.label} detail={formatInstant(entry.at)} />
    </Row>
    {entry.cards.map((change) => (
      <CardChange key={`${change.round}/${change.table}`} event={event} change={change} />
    ))}
    <Rule />
  </Stack>
);

const styles = StyleSheet.create({
  entry: { paddingTop: space.sm },
  card: { gap: space.xs, padding: space.md },
});
