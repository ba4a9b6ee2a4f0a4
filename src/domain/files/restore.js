// Fitting a backup's contents in with what a device already holds.
import { v4 as newId } from 'uuid';
import { LIMITS } from '../limits.js';
import { createClubPlayer } from '../season/create.js';
import { copyName } from './copies.js';
import { requireAtMost } from './damage.js';

const byId = (items) => new Map(items.map((item) => [item.id, item]));

const union = (first, second) => [...new Set([...first, ...second])];

/** What goes in a backup of these events and seasons: them, and only their own club players. */
export function backupContents(events, seasons, clubPlayers) {
  const wanted = new Set(seasons.flatMap(({ memberIds }) => memberIds));
  for (const { players } of events) for (const each of players) wanted.add(each.clubPlayerId);
  return { events, seasons, clubPlayers: clubPlayers.filter(({ id }) => wanted.has(id)) };
}

/**
 * How each part of a backup stands against the device, which is `{ events, seasons }` with
 * summaries for events. An event's `age` is 'new', or the file's copy is 'older', 'newer' or 'same'.
 */
export function compareWithDevice(backup, device) {
  const [eventsHere, seasonsHere] = [device.events, device.seasons].map(byId);
  const knownSeasons = byId([...device.seasons, ...backup.seasons]);
  const compared = (event) => {
    const here = eventsHere.get(event.id);
    const lead = here && Date.parse(event.updatedAt) - Date.parse(here.updatedAt);
    const age = here ? ['older', 'same', 'newer'][Math.sign(lead) + 1] : 'new';
    return {
      event,
      here,
      age,
      seasonAbsent: Boolean(event.seasonId) && !knownSeasons.has(event.seasonId),
    };
  };
  return {
    events: backup.events.map(compared),
    seasons: backup.seasons.map((season) => ({ season, here: seasonsHere.get(season.id) })),
  };
}

// Sessions and members added since the backup stay in the season.
function overwriting({ events, seasons }, _eventsHere, seasonsHere) {
  const widened = (season) => {
    const here = seasonsHere.get(season.id) ?? season;
    const leftSince = here.leftIds.filter((id) => !season.memberIds.includes(id));
    return {
      ...season,
      sessionIds: union(season.sessionIds, here.sessionIds),
      memberIds: union(season.memberIds, here.memberIds),
      leftIds: union(season.leftIds, leftSince),
    };
  };
  return { events, seasons: seasons.map(widened) };
}

// A copy never joins a season on the device, where its scores would count twice.
function duplicating({ events, seasons }, eventsHere, seasonsHere) {
  const copyOf = (item) => ({ ...item, id: newId(), name: copyName(item.name) });
  const placed = new Map(
    seasons.map((each) => [each.id, seasonsHere.has(each.id) ? copyOf(each) : each]),
  );
  const placeEvent = (event) => {
    const seasonId = placed.get(event.seasonId)?.id;
    if (eventsHere.has(event.id)) return { ...copyOf(event), seasonId: seasonId ?? null };
    return seasonId ? { ...event, seasonId } : event;
  };
  return { events: events.map(placeEvent), seasons: [...placed.values()] };
}

const addingMissing = ({ events, seasons }, eventsHere, seasonsHere) => ({
  events: events.filter(({ id }) => !eventsHere.has(id)),
  seasons: seasons.filter(({ id }) => !seasonsHere.has(id)),
});

const WAYS = { overwrite: overwriting, duplicate: duplicating, missing: addingMissing };

// The device's own spelling of a name wins. Someone known only from a roster is added from it.
function mergedClubPlayers(device, backup, events) {
  const known = byId(device.clubPlayers);
  for (const each of backup.clubPlayers) if (!known.has(each.id)) known.set(each.id, each);
  for (const { clubPlayerId: id, name, clubId } of events.flatMap(({ players }) => players)) {
    if (id && !known.has(id)) known.set(id, createClubPlayer({ id, name, clubId }));
  }
  return known;
}

/**
 * The events to write, with all of the device's seasons and club players afterwards. `way` says
 * what to do with parts that are already there: 'overwrite', 'duplicate', or add the 'missing' only.
 * A session whose season is absent becomes an event of its own.
 */
export function planRestore(backup, device, way) {
  const arriving = WAYS[way](backup, byId(device.events), byId(device.seasons));
  const seasons = byId([...device.seasons, ...arriving.seasons]);
  const events = arriving.events.map((event) =>
    seasons.has(event.seasonId) ? event : { ...event, kind: 'tournament', seasonId: null },
  );
  const clubPlayers = mergedClubPlayers(device, backup, events);

  const allEvents = byId([...device.events, ...events]);
  const arrivingIds = events.map(({ id }) => id);
  const linked = (season) => {
    const isOwn = (id) => allEvents.get(id)?.seasonId === season.id;
    const sessionIds = union(season.sessionIds, arrivingIds).filter(isOwn);
    requireAtMost(sessionIds.length, LIMITS.sessions, 'session', `With these, “${season.name}”`);
    const memberIds = season.memberIds.filter((id) => clubPlayers.has(id));
    return { ...season, sessionIds, memberIds };
  };
  return {
    events,
    seasons: [...seasons.values()].map(linked),
    clubPlayers: [...clubPlayers.values()],
  };
}
