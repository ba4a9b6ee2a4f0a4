// Per-round details for one player's card.
import { playerOf } from '../event/players.js';
import { placeOf, tableOf } from '../event/tables.js';
import { scoreHand } from '../scoring/hand.js';
import { eventStandings, missedRound, roundsShown } from './event.js';

function explainMissingScore(event, player, round, cell) {
  const place = placeOf(round, player.id);
  if (!missedRound(event, player, round)) {
    if (place?.table) return 'No score has been entered yet.';
    return player.status === 'late' ? 'Hadn’t arrived.' : 'Withdrawn.';
  }
  const reason = place?.sitOut ? 'Sat out' : place ? 'Left blank' : 'Missed this round';
  return cell.credit
    ? `${reason}, and credited with the round’s average.`
    : `${reason}. Nothing is added.`;
}

/** `[{ number, cell, table, seat, opponentIds, hands, adjustments, note }]` */
export function getPlayerRounds(event, playerId) {
  const player = playerOf(event, playerId);
  const { cells } = eventStandings(event).find((row) => row.playerId === playerId);
  const visibleRounds = roundsShown(event);
  const getAdjustments = (round) => round.adjustments.filter((each) => each.playerId === playerId);
  return event.rounds
    .filter((round) => visibleRounds.includes(round) || getAdjustments(round).length > 0)
    .map((round) => {
      const cell = cells[round.number - 1];
      const place = placeOf(round, playerId);
      const card = round.cards.find(({ playerIds }) => playerIds.includes(playerId));
      const played = card ?? tableOf(round, place?.table);
      return {
        number: round.number,
        cell,
        table: played?.table,
        seat: place?.seat,
        opponentIds: played?.playerIds.filter((id) => id !== playerId) ?? [],
        hands: (card?.hands ?? []).map((hand) => ({
          hand,
          points: scoreHand(hand, card.playerIds, event.rules)[playerId],
        })),
        adjustments: getAdjustments(round),
        note:
          cell.points === null || cell.credit
            ? explainMissingScore(event, player, round, cell)
            : null,
      };
    });
}
