import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { displayName } from '../../domain/event/players.js';
import { cardOf, nextOwedTable } from '../../domain/event/tables.js';
import { describeHand } from '../../domain/scoring/describe.js';
import { playersOnCard, scoresAt } from '../../domain/scoring/entry.js';
import { HAND_TYPES, NO_WINNER_TYPES } from '../../domain/scoring/hand.js';
import { countOf } from '../../domain/text.js';
import { submitTableHands } from '../../store/actions/scoreEntry';
import { radius, space } from '../../theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Grid, Row } from '../common/Layout';
import { ListGroup, ListRow } from '../common/ListRow';
import { Chip } from '../common/Pill';
import { Points } from '../common/Points';
import { Stamp } from '../common/Stamp';
import { Heading, Text } from '../common/Text';
import { EntryLayout } from './EntryLayout';
import { HandSheet } from './HandSheet';
import { SeatedPlayer } from './SeatedPlayer';

/** Hand-by-hand entry for one table. Each hand is saved as soon as it is confirmed. */
export const HandsEntry = ({ event, round, table, extras, onSaved }) => {
  const [editing, setEditing] = useState(null);
  const card = cardOf(round, table);
  const hands = card?.hands ?? [];
  const nextTable = nextOwedTable(round, table);
  const getName = (playerId) => displayName(event, playerId);

  // A null `hand` deletes the hand at `index`.
  async function saveHand(index, hand) {
    const updated = [...hands.slice(0, index), ...(hand ? [hand] : []), ...hands.slice(index + 1)];
    const label = `Table ${table}, hand ${index + 1} ${hand ? 'saved' : 'deleted'}`;
    if (await submitTableHands(event.id, { round: round.number, table, hands: updated, label }))
      setEditing(null);
  }

  const startHand = (answers) => setEditing({ index: hands.length, answers });

  const handList = hands.length > 0 && (
    <ListGroup>
      {hands.map((hand, index) => (
        <ListRow
          key={index}
          before={<Text variant="heading">{index + 1}</Text>}
          {...describeHand(hand, getName)}
          onPress={() => setEditing({ index, answers: hand })}
        />
      ))}
    </ListGroup>
  );
  const status =
    card && hands.length === 0 ? 'Typed as totals' : `${countOf(hands.length, 'hand')} saved`;

  return (
    <EntryLayout
      header={
        <Row>
          <Stamp label={`Table ${table}`} />
        </Row>
      }
      summary={<Text variant="stamp">{status}</Text>}
      button={<Button label={nextTable ? `Open table ${nextTable}` : 'Done'} onPress={onSaved} />}
      extras={
        <>
          {handList}
          {extras}
        </>
      }
    >
      <Heading>Who won hand {hands.length + 1}?</Heading>
      {scoresAt(event, round, table).map(({ playerId, points, mahjonggs }) => (
        <Card
          key={playerId}
          style={styles.player}
          onPress={() => startHand({ type: 'discard', winnerId: playerId })}
        >
          <SeatedPlayer event={event} round={round} playerId={playerId} />
          {mahjonggs > 0 && <Chip tone="good" label={countOf(mahjonggs, 'mahj')} />}
          <Points points={points} variant="figure" style={styles.points} />
        </Card>
      ))}
      <Grid minWidth={120} most={2} gap="sm">
        {NO_WINNER_TYPES.map((type) => (
          <Button
            key={type}
            variant="outline"
            small
            label={HAND_TYPES[type]}
            onPress={() => startHand({ type })}
          />
        ))}
      </Grid>
      {editing && (
        <HandSheet
          event={event}
          playerIds={playersOnCard(round, table)}
          handNumber={editing.index + 1}
          initialAnswers={editing.answers}
          onSave={(hand) => saveHand(editing.index, hand)}
          onDelete={editing.index < hands.length ? () => saveHand(editing.index, null) : undefined}
          onClose={() => setEditing(null)}
        />
      )}
    </EntryLayout>
  );
};

const styles = StyleSheet.create({
  player: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
  },
  points: { minWidth: 52 },
});
