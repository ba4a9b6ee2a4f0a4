// Edits to the roster itself: who is on it, what they are called, and their seating needs.
import { createPlayer } from '../event/create.js';
import { displayName, findPlayers, normalizePlayerFields } from '../event/players.js';
import { PLAYER_RULES } from '../event/settings.js';
import { placeOf } from '../event/tables.js';
import { fieldErrors } from '../fieldErrors.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { formatCount, searchKey } from '../text.js';
import { withdraw } from './attendance.js';
import {
  firstUnseated,
  hasAnyScore,
  requirePlayer,
  requireUnfinished,
  withPlayer,
} from './lineup.js';
import { dropPlan, followRoster, planStands } from './plan.js';

/** `{ name, clubId }` messages for what is wrong with a typed player, or `{}`. */
export const playerErrors = (fields) => fieldErrors(PLAYER_RULES, normalizePlayerFields(fields));

function checked(fields) {
  const [problem] = Object.values(playerErrors(fields));
  if (problem) throw new Refusal(problem);
  return normalizePlayerFields(fields);
}

export function namesakesOf(event, name) {
  const wanted = searchKey(name);
  return wanted
    ? findPlayers(event.players, name).filter((each) => searchKey(each.name) === wanted)
    : [];
}

// Counts those since removed, so that no number is given out twice.
const lastNumber = (event) =>
  Math.max(event.lastPlayerNumber, ...event.players.map(({ number }) => number));

/** Puts players on the roster without seating them. */
export function enrol(event, entries) {
  requireUnfinished(event);
  if (event.players.length + entries.length > LIMITS.players) {
    throw new Refusal(`An event can have at most ${formatCount(LIMITS.players)} players.`);
  }
  const last = lastNumber(event);
  const added = entries.map((entry, index) =>
    createPlayer({
      ...checked(entry),
      number: last + index + 1,
      clubPlayerId: entry.clubPlayerId ?? null,
      fillIn: entry.fillIn ?? false,
      joinedRound: firstUnseated(event),
      checkedIn: event.state === 'running',
    }),
  );
  return { ...event, lastPlayerNumber: last + added.length, players: [...event.players, ...added] };
}

/** `entries` is `[{ name, clubId, clubPlayerId, fillIn }]`. They join from the next unseated round. */
export const addToRoster = (event, entries, history) =>
  entries.length === 0 ? event : followRoster(enrol(event, entries), { history });

export const renamePlayer = (event, playerId, fields) =>
  withPlayer(event, playerId, checked(fields));

export const setFillIn = (event, playerId, fillIn) => withPlayer(event, playerId, { fillIn });

function forgetIn(round, id) {
  const repairs = round.repairs.filter(({ playerId }) => playerId !== id);
  const substitutes = round.substitutes.filter((each) => !Object.values(each).includes(id));
  const mentions = round.repairs.length + round.substitutes.length;
  return repairs.length + substitutes.length < mentions
    ? { ...round, repairs, substitutes }
    : round;
}

export function removeFromRoster(event, playerId, history) {
  const name = displayName(event, requirePlayer(event, playerId).id);
  if (hasAnyScore(event, playerId)) {
    throw new Refusal(`${name} has a score, so can be withdrawn but not removed.`);
  }
  const without = withdraw(event, playerId, history);
  const held = without.rounds.find((round) => placeOf(round, playerId));
  if (held && held.state !== 'pending') {
    throw new Refusal(`${name} is in round ${held.number}, so can be withdrawn but not removed.`);
  }
  const { [playerId]: _slip, ...otherSlips } = event.printedSlips ?? {};
  return {
    ...event,
    lastPlayerNumber: lastNumber(event),
    players: event.players.filter(({ id }) => id !== playerId),
    keepApart: event.keepApart.filter((pair) => !pair.includes(playerId)),
    printedSlips: Object.keys(otherSlips).length > 0 ? otherSlips : null,
    rounds: (held ? dropPlan(without) : without).rounds.map((round) => forgetIn(round, playerId)),
  };
}

// Lifting a need moves nobody in a plan that stands.
const followNeed = (event, added, history) =>
  added || !planStands(event) ? followRoster(event, { rework: true, history }) : event;

/** With no `table`, the player keeps whichever table they have or are first given. */
export function setStationary(event, playerId, { stationary, table = null }, history) {
  requireUnfinished(event);
  const fields = { stationary, stationaryTable: stationary ? table : null };
  return followNeed(withPlayer(event, playerId, fields), stationary, history);
}

export const keptApartFrom = (event, playerId) =>
  event.keepApart
    .filter((pair) => pair.includes(playerId))
    .map((pair) => pair.find((id) => id !== playerId));

export function setKeptApart(event, pair, apart, history) {
  requireUnfinished(event);
  pair.forEach((id) => requirePlayer(event, id));
  if (pair[0] === pair[1]) throw new Refusal('Choose two different players.');
  const others = event.keepApart.filter((each) => !pair.every((id) => each.includes(id)));
  return followNeed({ ...event, keepApart: apart ? [...others, pair] : others }, apart, history);
}
