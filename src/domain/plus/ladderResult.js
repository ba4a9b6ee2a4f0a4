// The ladder payload for one event: its players and each table's finishing order.
import { array, mixed, object, string } from 'yup';
import { PLAYER_RULES, SETTING_RULES } from '../event/settings.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { cardScores } from '../scoring/card.js';

const MAX_TABLES = LIMITS.rounds * Math.ceil(LIMITS.players / 2);

/** Takes an event or its summary. */
export const canBeRated = ({ state, practice }) => state === 'finished' && !practice;

// Excludes null scores and fill-ins. A table needs two remaining scores to be rated.
function getRatedTables({ players, rounds, rules }) {
  const fillIns = new Set(players.filter(({ fillIn }) => fillIn).map(({ id }) => id));
  const isRated = ({ playerId, points }) => points !== null && !fillIns.has(playerId);
  return rounds
    .flatMap(({ cards }) => cards.map((card) => cardScores(card, rules).filter(isRated)))
    .filter((scores) => scores.length > 1);
}

function getRatedPlayers(event) {
  const scores = getRatedTables(event).flat();
  const rated = new Set(scores.map(({ playerId }) => playerId));
  return event.players.filter(({ id }) => rated.has(id));
}

/** Each table has indexes into `players` and their `places`, such as 1, 2, 2, 4 for a tie. */
export function toLadderResult(event) {
  if (!canBeRated(event)) throw new Refusal(`Finish “${event.name}” before sending it.`);
  const players = getRatedPlayers(event);
  if (players.length === 0) throw new Refusal(`“${event.name}” has no table with two scores.`);
  const indexById = new Map(players.map(({ id }, index) => [id, index]));
  return {
    event: { id: event.id, name: event.name, date: event.date, updatedAt: event.updatedAt },
    players: players.map(({ clubPlayerId, name, clubId }) => ({ id: clubPlayerId, name, clubId })),
    tables: getRatedTables(event).map((scores) => ({
      players: scores.map(({ playerId }) => indexById.get(playerId)),
      places: scores.map((own) => 1 + scores.filter(({ points }) => points > own.points).length),
    })),
  };
}

const areUnique = (items) => new Set(items).size === items.length;

const areIntegersInRange = (numbers, min, max) =>
  Array.isArray(numbers) &&
  numbers.every((number) => Number.isInteger(number) && number >= min && number <= max);

const isTable = (table, playerCount) =>
  areIntegersInRange(table?.players, 0, playerCount - 1) &&
  areIntegersInRange(table.places, 1, 4) &&
  [2, 3, 4].includes(table.players.length) &&
  table.places.length === table.players.length &&
  areUnique(table.players);

/** Yup shape of a result, where `id` is the id schema. `tables` uses one test for speed. */
export const createResultShape = (id) => ({
  event: object({
    id,
    name: SETTING_RULES.name,
    date: SETTING_RULES.date,
    updatedAt: string().required().max(40),
  })
    .noUnknown()
    .required(),
  players: array(
    object({ id, ...PLAYER_RULES })
      .noUnknown()
      .required(),
  )
    .required()
    .max(LIMITS.players)
    .test((players) => areUnique(players.map((player) => player?.id))),
  tables: mixed(Array.isArray)
    .required()
    .test(
      (tables, { parent }) =>
        tables.length <= MAX_TABLES &&
        tables.every((table) => isTable(table, parent.players?.length)),
    ),
});
