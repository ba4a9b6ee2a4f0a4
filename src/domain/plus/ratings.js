// Recomputes all ratings from the stored results. Runs on the server only.
import { rate, rating } from 'openskill';
import { Refusal } from '../refusal.js';
import { compareNames, formatCount } from '../text.js';
import { INITIAL_RATING } from './ladder.js';

// Together these keep a rebuild inside one Firestore transaction.
const LADDER_LIMITS = { events: 500, players: 5000, 'event entries': 50_000 };

const POINTS_PER_SKILL = 20;

const toDisplayRating = ({ mu }) =>
  Math.round(INITIAL_RATING + (mu - rating().mu) * POINTS_PER_SKILL);

// Name and id break date ties, so the result is independent of upload order.
const compareByDate = ({ event: first }, { event: second }) =>
  first.date.localeCompare(second.date) ||
  compareNames(first.name, second.name) ||
  first.id.localeCompare(second.id);

function requireWithinLimits(results) {
  const ids = results.flatMap(({ players }) => players.map(({ id }) => id));
  const sizes = { events: results.length, players: new Set(ids).size, 'event entries': ids.length };
  const exceeded = Object.keys(LADDER_LIMITS).find((name) => sizes[name] > LADDER_LIMITS[name]);
  if (exceeded) {
    throw new Refusal(
      `A ladder holds ${formatCount(LADDER_LIMITS[exceeded])} ${exceeded}. Take an old event back.`,
    );
  }
}

/** `{ events, players }`, events oldest first. A player's `history` is their rating after each. */
export function rateResults(results) {
  requireWithinLimits(results);
  const sorted = [...results].sort(compareByDate);
  const skills = new Map();
  const rated = new Map();

  for (const { event, players, tables } of sorted) {
    for (const table of tables) {
      const ids = table.players.map((index) => players[index].id);
      const before = ids.map((id) => [skills.get(id) ?? rating()]);
      rate(before, { rank: table.places }).forEach(([skill], seat) => skills.set(ids[seat], skill));
    }
    for (const { id, name, clubId = null } of players) {
      const step = { eventId: event.id, rating: toDisplayRating(skills.get(id) ?? rating()) };
      const history = [...(rated.get(id)?.history ?? []), step];
      rated.set(id, { id, name, clubId, rating: step.rating, events: history.length, history });
    }
  }
  return {
    events: sorted.map(({ event, players }) => ({ ...event, playerCount: players.length })),
    players: [...rated.values()],
  };
}
