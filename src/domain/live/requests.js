// What a player may send. The page checks before sending, and the server checks again.
import { Refusal } from '../refusal.js';
import { scoreProblem } from '../scoring/checks.js';

export const CODE_LENGTH = 4;

export const codeProblem = (code) =>
  /^\d+$/.test(code) && code.length === CODE_LENGTH
    ? null
    : `Enter the ${CODE_LENGTH}-digit event code.`;

export const cardProblem = (scores) =>
  scores.map(scoreProblem).find(Boolean) ??
  (scores.every(({ points }) => points === null) ? 'Enter at least one score.' : null);

function requireRunning(live) {
  if (live.state === 'finished') throw new Refusal('This event has finished.');
}

/** `live` is a mirror that has been read. */
export function checkCheckIn(live, key) {
  requireRunning(live);
  const player = live.players.find((each) => each.key === key);
  if (!player || player.status === 'withdrawn') {
    throw new Refusal('You aren’t on today’s roster. Please see the director.');
  }
}

/** `payload` is `[{ seat, player, points, mahjonggs }]` in seat order, with players by key. */
export function checkSubmission(live, { round, table, payload }) {
  requireRunning(live);
  const { seats } = live.tables.find((each) => each.round === round && each.table === table) ?? {};
  if (!seats) {
    throw new Refusal(
      `Round ${round}, table ${table} isn’t taking scores. Please see the director.`,
    );
  }
  const fits = ({ seat, player }, index) =>
    payload[index].seat === seat && payload[index].player === player.key;
  if (seats.length !== payload.length || !seats.every(fits)) {
    throw new Refusal(`The seats at table ${table} have changed. Check the names and send again.`);
  }
  if (cardProblem(payload)) throw new Refusal(cardProblem(payload));
}
