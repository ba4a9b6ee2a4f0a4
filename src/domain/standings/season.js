// A season's standings, from each member's total in each session that they attended.
import { cacheByIdentity } from '../cache.js';
import { playerOf } from '../event/players.js';
import { hasScores } from '../event/rounds.js';
import { compareNames, countOf, searchKey } from '../text.js';
import { eventStandings } from './event.js';
import { assignRanks, roundedMean, toHundredths } from './ranking.js';

/** The season's own sessions among `events` (or their summaries), in date order. */
export function sessionsOf(season, events) {
  const byId = new Map(events.map((event) => [event.id, event]));
  return season.sessionIds
    .map((id) => byId.get(id))
    .filter(Boolean)
    .sort((first, second) => first.date.localeCompare(second.date));
}

/** The sessions that have a column: those with a score. */
export const sessionsHeld = (season, events) => sessionsOf(season, events).filter(hasScores);

const totalsByClubPlayer = cacheByIdentity((session) => {
  const totals = new Map();
  for (const { playerId, roundsPlayed, total } of eventStandings(session)) {
    const { clubPlayerId, fillIn } = playerOf(session, playerId);
    if (roundsPlayed > 0 && !fillIn) totals.set(clubPlayerId, total);
  }
  return totals;
});

const attendanceNeeded = (season, heldCount) =>
  season.rankBy === 'total' ? 0 : (season.minAttendance ?? Math.ceil(heldCount / 2));

/** `[{ id, name }]`, A to Z. Namesakes are told apart by club ID, or else by member number. */
function namedMembers(season, events, clubPlayers) {
  const known = new Map();
  for (const { players } of events) for (const each of players) known.set(each.clubPlayerId, each);
  for (const each of clubPlayers) known.set(each.id, each);

  const members = season.memberIds.map((id, index) => {
    const { name = 'Unnamed member', clubId } = known.get(id) ?? {};
    return { id, name, key: searchKey(name), mark: clubId ?? `member ${index + 1}` };
  });
  const counts = new Map();
  for (const { key } of members) counts.set(key, (counts.get(key) ?? 0) + 1);
  return members
    .map(({ id, name, key, mark }) => ({
      id,
      name: counts.get(key) > 1 ? `${name} (${mark})` : name,
    }))
    .sort((first, second) => compareNames(first.name, second.name));
}

function rowFor(season, member, sessionTotals) {
  const cells = sessionTotals.map((totals) => ({
    points: totals.get(member.id) ?? null,
    dropped: false,
  }));
  const attended = cells.filter(({ points }) => points !== null);
  if (attended.length > season.dropLowest) {
    attended.sort((first, second) => first.points - second.points);
    for (const cell of attended.slice(0, season.dropLowest)) cell.dropped = true;
  }
  const counted = attended.filter(({ dropped }) => !dropped);
  const hundredths = counted.reduce((sum, { points }) => sum + toHundredths(points), 0);
  return {
    clubPlayerId: member.id,
    name: member.name,
    rank: null,
    tied: false,
    total: counted.length > 0 ? hundredths / 100 : null,
    average: counted.length > 0 ? roundedMean(hundredths, counted.length) / 100 : null,
    attended: attended.length,
    needs: Math.max(0, attendanceNeeded(season, cells.length) - attended.length),
    cells,
  };
}

function rankMembers(season, members, sessions) {
  const figure = season.rankBy === 'total' ? 'total' : 'average';
  const byFigure = (first, second) => second[figure] - first[figure];
  const sessionTotals = sessions.map(totalsByClubPlayer);
  const rows = members.map((member) => rowFor(season, member, sessionTotals));
  const played = rows.filter(({ attended }) => attended > 0);
  const qualified = played.filter(({ needs }) => needs === 0);
  return [
    ...assignRanks(qualified, byFigure),
    ...played.filter(({ needs }) => needs > 0).sort(byFigure),
    ...rows.filter(({ attended }) => attended === 0),
  ];
}

/**
 * Rows in order: `{ clubPlayerId, name, rank, tied, total, average, attended, needs, moved, cells }`.
 * A cell is `{ points, dropped }`, one for each of `sessionsHeld`. `needs` counts the sessions still
 * needed for a rank, and `moved` the places gained since the session before.
 */
export function seasonStandings(season, events, clubPlayers = []) {
  const members = namedMembers(season, events, clubPlayers);
  const held = sessionsHeld(season, events);
  const earlier = rankMembers(season, members, held.slice(0, -1));
  const rankBefore = new Map(earlier.map((row) => [row.clubPlayerId, row.rank]));
  return rankMembers(season, members, held).map((row) => {
    const before = rankBefore.get(row.clubPlayerId);
    return { ...row, moved: before && row.rank ? before - row.rank : null };
  });
}

/** "Played 5 of 6 · up 2", or "Played 2 of 6 · needs 1 more". */
export const describeMember = ({ attended, cells, needs, moved }) =>
  [
    `Played ${attended} of ${cells.length}`,
    needs && `needs ${needs} more`,
    moved && `${moved > 0 ? 'up' : 'down'} ${Math.abs(moved)}`,
  ]
    .filter(Boolean)
    .join(' · ');

export function seasonLegend(season, heldCount) {
  const needed = countOf(Math.max(1, attendanceNeeded(season, heldCount)), 'session');
  const lowest = season.dropLowest === 1 ? 'lowest session is' : `${season.dropLowest} lowest are`;
  return [
    season.rankBy === 'total' ? 'Ranked by total.' : `Ranked by average, from ${needed} attended.`,
    '– is a missed session, which counts for nothing.',
    season.dropLowest > 0 && `Each player’s ${lowest} struck through and not counted.`,
  ].filter(Boolean);
}
