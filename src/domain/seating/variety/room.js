// The seating problem in numbers. Players are 0 to size − 1, and `size` stands for an empty chair.
// A figure for each pair lives in a flat array, at `one * stride + other` and its mirror.
import { roundOf } from '../../event/rounds.js';
import { playedRounds } from '../history.js';
import { forEachPair } from '../lists.js';

export const NO_HOME = -1;

// Having met at all counts for more than each further meeting.
const FIRST_MEETING = 12;
const SHARE_OF_BUDGET_TO_READ = 0.4;

/** A round's tables as lists of player numbers, without anyone whom `numberOf` doesn't know. */
function groupsOf(round, numberOf) {
  const groups = [];
  for (const { table, playerId, sitOut } of round.seats) {
    const player = numberOf.get(playerId);
    if (!sitOut && player !== undefined) (groups[table] ??= []).push(player);
  }
  return groups.filter(Boolean);
}

function countMeetings(counts, stride, groups, newPairs) {
  const count = (one, other) => {
    if (counts[one * stride + other] === 0) newPairs?.push(one * stride + other);
    counts[one * stride + other] += 1;
    counts[other * stride + one] += 1;
  };
  for (const group of groups) forEachPair(group, count);
}

/** What the rounds that can't change have already given each player and each pair. */
function* readLockedRounds(event, numberOf, stride) {
  const locked = {
    rounds: [],
    pairs: [],
    met: new Uint8Array(stride * stride),
    shortTurns: new Int32Array(stride),
    firstSeatTurns: new Int32Array(stride),
  };
  for (const round of event.rounds.filter(({ state }) => state !== 'pending')) {
    locked.rounds.push(groupsOf(round, numberOf));
    countMeetings(locked.met, stride, locked.rounds.at(-1), locked.pairs);
    const sizes = [];
    const seated = round.seats.filter(({ sitOut }) => !sitOut);
    for (const { table } of seated) sizes[table] = (sizes[table] ?? 0) + 1;
    for (const { table, seat, playerId } of seated.filter((each) => numberOf.has(each.playerId))) {
      if (sizes[table] === 3) locked.shortTurns[numberOf.get(playerId)] += 1;
      if (seat === 'A') locked.firstSeatTurns[numberOf.get(playerId)] += 1;
    }
    yield;
  }
  return locked;
}

export function* describeRoom(event, lineups, homes) {
  // Substitutes make lineups differ between rounds, so the room is the union of all of them.
  const getLineupIds = ({ playerIds, sitOuts }) => [
    ...playerIds,
    ...sitOuts.map(({ playerId }) => playerId),
  ];
  const ids = [...new Set([...lineups].reverse().flatMap(getLineupIds))];
  const numberOf = new Map(ids.map((id, player) => [id, player]));
  const stride = ids.length + 1;
  const locked = yield* readLockedRounds(event, numberOf, stride);
  const rounds = [];
  for (const lineup of lineups) {
    rounds.push({
      tableSizes: lineup.tableSizes,
      playing: lineup.playerIds.map((id) => numberOf.get(id)),
      out: lineup.sitOuts.map(({ playerId }) => numberOf.get(playerId)),
      standing: locked.rounds.length > 0 ? groupsOf(roundOf(event, lineup.number), numberOf) : [],
    });
    yield;
  }
  const homeOf = ids.map((id) => (homes.has(id) ? homes.get(id) - 1 : NO_HOME));
  const apart = event.keepApart
    .filter((pair) => pair.every((id) => numberOf.has(id)) && !pair.every((id) => homes.has(id)))
    .map((pair) => pair.map((id) => numberOf.get(id)));
  const stationary = [...numberOf.values()].filter((player) => homeOf[player] !== NO_HOME);
  return { ids, numberOf, size: ids.length, stride, rounds, locked, homeOf, stationary, apart };
}

/** How well each pair knows each other from the season's earlier sessions; 0 for strangers. */
export function* seasonFamiliarity({ stride, numberOf }, event, { history, budget }) {
  const familiar = new Uint8ClampedArray(stride * stride);
  const meet = (one, other) => {
    const rise = familiar[one * stride + other] === 0 ? FIRST_MEETING : 1;
    familiar[other * stride + one] = familiar[one * stride + other] += rise;
  };
  const members = event.players.filter(({ id, clubPlayerId }) => clubPlayerId && numberOf.has(id));
  const byMember = new Map(members.map(({ id, clubPlayerId }) => [clubPlayerId, numberOf.get(id)]));
  // Latest first: if a vast season can't all be read in time, it is the oldest that go unread.
  const stopAt = budget.spent + SHARE_OF_BUDGET_TO_READ;
  for (const session of [...history].reverse()) {
    if (budget.spent > stopAt) break;
    const numberThen = new Map(
      session.players.map(({ id, clubPlayerId }) => [id, byMember.get(clubPlayerId)]),
    );
    for (const round of playedRounds(session)) {
      for (const group of groupsOf(round, numberThen)) forEachPair(group, meet);
      yield;
    }
  }
  return familiar;
}
