import { describePlace } from '../../domain/changes/moves.js';
import { displayName } from '../../domain/event/players.js';
import { placeOf, tableOf } from '../../domain/event/tables.js';
import { listOf } from '../../domain/text.js';
import { ListGroup, ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

/** The player's table and opponents in each planned round. */
export const PlayerDay = ({ event, playerId }) => {
  const rounds = event.rounds.filter(({ seats }) => seats.length > 0);
  if (rounds.length === 0) return null;

  function renderRound(round) {
    const assignment = placeOf(round, playerId);
    const opponentIds = tableOf(round, assignment?.table)?.playerIds.filter(
      (id) => id !== playerId,
    );
    return (
      <ListRow
        key={round.id}
        title={`Round ${round.number}: ${describePlace(event, assignment)}`}
        detail={opponentIds && `With ${listOf(opponentIds.map((id) => displayName(event, id)))}`}
      />
    );
  }

  return (
    <Section title="Their day">
      <ListGroup>{rounds.map(renderRound)}</ListGroup>
    </Section>
  );
};
