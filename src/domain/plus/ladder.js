// Derives the ladder's rows and history from the server's `{ events, players }`.
import { cacheByIdentity } from '../cache.js';
import { assignRanks } from '../standings/ranking.js';
import { BLANK, compareNames, searchKey, signed } from '../text.js';
import { canBeRated } from './ladderResult.js';

export const INITIAL_RATING = 1500;

const PROVISIONAL_EVENT_COUNT = 3;

export const RATING_EXPLANATION =
  `Everyone starts at ${INITIAL_RATING}, and moves up or down with their finishing order at each ` +
  'table, more so against higher-rated players. A rating is provisional until its player has ' +
  `been in ${PROVISIONAL_EVENT_COUNT} events.`;

export const formatChange = (change) => (change === 0 ? BLANK : signed(change));

const getRatingChange = (history, index) =>
  history[index].rating - (history[index - 1]?.rating ?? INITIAL_RATING);

/** Rows in order, each a player with `{ rank, tied, provisional }` and their last event's `change`. */
export const getLadderRows = cacheByIdentity(({ players }) => {
  const keys = players.map(({ name }) => searchKey(name)).sort();
  const duplicateKeys = new Set(keys.filter((key, index) => key === keys[index - 1]));
  const getDisplayName = ({ name, clubId }) =>
    clubId && duplicateKeys.has(searchKey(name)) ? `${name} (${clubId})` : name;
  const rows = players
    .map((player) => ({
      ...player,
      name: getDisplayName(player),
      change: getRatingChange(player.history, player.history.length - 1),
      provisional: player.events < PROVISIONAL_EVENT_COUNT,
    }))
    .sort((first, second) => compareNames(first.name, second.name));
  return assignRanks(rows, (first, second) => second.rating - first.rating);
});

/** A player's events, oldest first, each with the `rating` after it and its `change`. */
export function getRatingHistory({ events }, { history }) {
  const byId = new Map(events.map((event) => [event.id, event]));
  return history.map(({ eventId, rating }, index) => ({
    ...byId.get(eventId),
    rating,
    change: getRatingChange(history, index),
  }));
}

/**
 * Sent and eligible events, newest first. `status` is 'unsent', 'sent' or 'changed'. `sendable`
 * is true when a finished copy is stored locally.
 */
export function listLadderEvents(ladder, summaries) {
  const localEvents = new Map(summaries.filter(canBeRated).map((summary) => [summary.id, summary]));
  const sentIds = new Set(ladder.events.map(({ id }) => id));
  const sent = ladder.events.map((event) => {
    const changed = Date.parse(localEvents.get(event.id)?.updatedAt) > Date.parse(event.updatedAt);
    return {
      ...event,
      status: changed ? 'changed' : 'sent',
      sendable: localEvents.has(event.id),
    };
  });
  const unsent = [...localEvents.values()]
    .filter(({ id }) => !sentIds.has(id))
    .map((summary) => ({ ...summary, status: 'unsent', sendable: true }));
  return [...sent, ...unsent].sort(
    (first, second) =>
      second.date.localeCompare(first.date) || compareNames(first.name, second.name),
  );
}
