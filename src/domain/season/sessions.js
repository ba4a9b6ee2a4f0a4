// Season membership, session creation and the season summary.
import { daysAfter } from '../dates.js';
import { createPlayer } from '../event/create.js';
import { wholeNumber } from '../event/settings.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { sessionsOf } from '../standings/season.js';
import { countOf, formatCount } from '../text.js';

const DAYS_BETWEEN_SESSIONS = 7;

export const SEASON_RULES = {
  dropLowest: wholeNumber(0, LIMITS.sessions),
  minAttendance: wholeNumber(0, LIMITS.sessions).nullable(),
};

export const getActiveMemberIds = (season) =>
  season.memberIds.filter((id) => !season.leftIds.includes(id));

export const isGuest = (season, player) =>
  !player.fillIn && !season.memberIds.includes(player.clubPlayerId);

export function addMembers(season, clubPlayerIds) {
  const memberIds = [...new Set([...season.memberIds, ...clubPlayerIds])];
  if (memberIds.length > LIMITS.players) {
    throw new Refusal(`A season can have at most ${formatCount(LIMITS.players)} members.`);
  }
  return {
    ...season,
    memberIds,
    leftIds: season.leftIds.filter((id) => !clubPlayerIds.includes(id)),
  };
}

/** A member with `hasPlayed` keeps a standings row. Any other member is removed entirely. */
export function removeMember(season, clubPlayerId, hasPlayed) {
  if (hasPlayed) return { ...season, leftIds: [...new Set([...season.leftIds, clubPlayerId])] };
  return { ...season, memberIds: season.memberIds.filter((id) => id !== clubPlayerId) };
}

export function attachSession(season, eventId) {
  if (season.sessionIds.includes(eventId)) return season;
  if (season.sessionIds.length >= LIMITS.sessions) {
    throw new Refusal(`A season can have at most ${LIMITS.sessions} sessions. Start a new season.`);
  }
  const initialSessionId = season.memberIds.length === 0 ? eventId : season.initialSessionId;
  return { ...season, initialSessionId, sessionIds: [...season.sessionIds, eventId] };
}

export const detachSession = (season, eventId) => ({
  ...season,
  sessionIds: season.sessionIds.filter((id) => id !== eventId),
});

/** Fills an empty event's roster with the active members. Seating constraints come from `previous`. */
export function enrolMembers(event, season, clubPlayers, previous) {
  const clubPlayersById = new Map(clubPlayers.map((player) => [player.id, player]));
  const previousById = new Map(previous?.players.map((player) => [player.clubPlayerId, player]));
  const players = getActiveMemberIds(season).map((clubPlayerId) => {
    const { name, clubId } = clubPlayersById.get(clubPlayerId);
    const { stationary = false, stationaryTable = null } = previousById.get(clubPlayerId) ?? {};
    const number = season.memberIds.indexOf(clubPlayerId) + 1;
    return createPlayer({ name, clubId, clubPlayerId, number, stationary, stationaryTable });
  });
  const newIds = new Map(
    players.map((player) => [previousById.get(player.clubPlayerId)?.id, player.id]),
  );
  const keepApart = (previous?.keepApart ?? [])
    .map((pair) => pair.map((id) => newIds.get(id)))
    .filter((pair) => pair.every(Boolean));
  return { ...event, players, keepApart };
}

function getSessionName(seasonName, sessionNumber) {
  const suffix = `, session ${sessionNumber}`;
  return [...seasonName].slice(0, LIMITS.titleLength - suffix.length).join('') + suffix;
}

/** `createEvent` fields for the session after `previous`. Without `previous` the date is today. */
export const getNextSessionFields = (season, previous) => ({
  ...season.settings,
  name: getSessionName(season.name, season.sessionIds.length + 1),
  date: previous && daysAfter(previous.date, DAYS_BETWEEN_SESSIONS),
  kind: 'session',
  seasonId: season.id,
});

/** Card data for the home list, computed from event `summaries` without loading any session. */
export function summarizeSeason(season, summaries) {
  const sessions = sessionsOf(season, summaries);
  const finishedCount = sessions.filter(({ state }) => state === 'finished').length;
  return {
    id: season.id,
    name: season.name,
    ended: season.ended,
    date: sessions.at(-1)?.date ?? null,
    memberCount: getActiveMemberIds(season).length,
    line:
      sessions.length > 0
        ? `${finishedCount} of ${countOf(sessions.length, 'session')} played`
        : 'No sessions yet',
    progress: finishedCount / Math.max(1, sessions.length),
  };
}
