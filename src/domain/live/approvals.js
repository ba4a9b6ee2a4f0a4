// Judging the tables' submissions against the event as it stands now.
import { cacheByIdentity } from '../cache.js';
import { roundOf } from '../event/rounds.js';
import { cardOf, placeOf, tableOf } from '../event/tables.js';
import { hasHands } from '../scoring/card.js';
import { scoreWarnings } from '../scoring/checks.js';
import { scoresAt } from '../scoring/entry.js';
import { playerKey } from './mirror.js';

const indexByKey = cacheByIdentity(
  (players) => new Map(players.map((player) => [playerKey(player), player])),
);

export const playerWithKey = (event, key) => indexByKey(event.players).get(key);

function enteredAt(event, { round: number, table }) {
  const round = roundOf(event, number);
  const seated = round && round.state !== 'pending' && tableOf(round, table);
  return seated ? scoresAt(event, round, table) : [];
}

const differs = ({ sent, entered }) =>
  entered.points !== null &&
  (entered.points !== sent.points || entered.mahjonggs !== sent.mahjonggs);

// Scores belong to players: a swap within the table changes nothing, and any other stops the card.
function linesOf(event, submission) {
  const atTable = enteredAt(event, submission);
  const lines = submission.payload.map(({ seat, player: key, points, mahjonggs }) => {
    const playerId = playerWithKey(event, key)?.id ?? null;
    const entered = atTable.find((score) => score.playerId === playerId) ?? null;
    return { key, seat, sent: { playerId, points, mahjonggs }, entered };
  });
  const fits = lines.length === atTable.length && lines.every(({ entered }) => entered);
  if (!fits) return { lines, fits };

  const round = roundOf(event, submission.round);
  const asSeatedNow = (entered) => {
    const line = lines.find((each) => each.entered === entered);
    const seat = placeOf(round, entered.playerId)?.seat ?? line.seat;
    return { ...line, seat, differs: differs(line) };
  };
  return { lines: atTable.map(asSeatedNow), fits };
}

function obstacleTo(event, { table }, fits) {
  if (!fits) return `The players at table ${table} have changed since this was sent.`;
  return event.state === 'finished' ? 'The event has finished. Reopen it to approve this.' : null;
}

function warningsOf(event, { round, table }, lines, rivalled) {
  const scores = lines.map(({ sent }) => sent);
  const byHand = hasHands(cardOf(roundOf(event, round), table));
  return [
    ...scoreWarnings(scores, event).map(({ text }) => text),
    scores.some(({ points }) => points === null) && 'A seat was left blank.',
    byHand && 'Approving replaces the hands already entered.',
    !byHand && lines.some(differs) && 'Approving replaces different scores already entered.',
    rivalled && 'Another card is waiting for this table.',
  ].filter(Boolean);
}

/**
 * Each submission, in round and table order, with `lines` (`{ seat, sent, entered, differs }`), the
 * `obstacle` that stops it being approved, if any, and its `warnings`. It is `clear` with neither.
 */
export function reviewSubmissions(event, submissions) {
  const byTable = (first, second) => first.round - second.round || first.table - second.table;
  const sorted = [...submissions].sort(
    (first, second) => byTable(first, second) || first.sentAt - second.sentAt,
  );
  return sorted.map((submission, index) => {
    const { lines, fits } = linesOf(event, submission);
    const obstacle = obstacleTo(event, submission, fits);
    const rivalled = [sorted[index - 1], sorted[index + 1]].some(
      (other) => other && byTable(other, submission) === 0,
    );
    const warnings = obstacle ? [] : warningsOf(event, submission, lines, rivalled);
    return { submission, lines, obstacle, warnings, clear: !obstacle && warnings.length === 0 };
  });
}
