// Places for the search to start. Each suggests tables for some rounds, or null if it doesn't apply.
import { shuffled } from '../../random.js';
import { upTo } from '../lists.js';
import { improveCast } from './casting.js';
import { designFor, sitOutDesignFor } from './design.js';
import { recognize } from './recognize.js';

const relabelled = (groups, labels) => groups.map((group) => group.map((each) => labels[each]));

/** Gives the roles that are still open to those of `players` who have none. */
function completeCast(design, roleOf, players, random) {
  const open = shuffled(
    upTo(design.size).filter((role) => !roleOf.includes(role)),
    random,
  );
  const playerIn = new Array(design.size);
  for (const player of players) {
    roleOf[player] ??= open.pop();
    playerIn[roleOf[player]] = player;
  }
  return playerIn;
}

/** Those for whom the design has no role: people who aren't at a table in the day's first round. */
function chooseStandIns(room, design) {
  const opening = room.locked.rounds[0]?.flat() ?? room.rounds[0].playing;
  const absent = upTo(room.size).filter((player) => !opening.includes(player));
  return [...absent, ...opening].slice(0, Math.max(0, room.size - design.size));
}

/** For each stand-in, the `host` whose chair they take in each round that they play. */
function planCovers(rounds, standIns) {
  const covers = standIns.map((standIn) => ({ standIn, stops: [] }));
  rounds.forEach(({ out }, round) => {
    const hosts = out.filter((player) => !standIns.includes(player));
    for (const { standIn, stops } of covers) {
      if (!out.includes(standIn) && hosts.length > 0) stops.push({ round, host: hosts.pop() });
    }
  });
  return covers;
}

/** The design with as many tables as the room, picked up after any locked rounds. */
function* followDesign(room, design, options) {
  const standIns = chooseStandIns(room, design);
  const hasRole = (player) => !standIns.includes(player);
  const played = room.locked.rounds.map((groups) => groups.map((group) => group.filter(hasRole)));
  const found = yield* recognize(design, played, options);
  if (!found) return null;

  const { roleOf, designRoundOf } = found;
  const everyone = upTo(Math.max(room.size, design.size));
  const playerIn = completeCast(design, roleOf, everyone.filter(hasRole), options.random);
  const unused = upTo(design.rounds.length).filter((round) => !designRoundOf.includes(round));
  const order = shuffled(unused, options.random);
  const roundCount = Math.min(order.length, room.rounds.length);
  const covers = planCovers(room.rounds.slice(0, roundCount), standIns);
  const ghosts = everyone.slice(room.size);
  yield* improveCast(
    room,
    design,
    { roleOf, playerIn, order, roundCount, ghosts, covers },
    options,
  );

  const casts = upTo(roundCount).map(() => [...playerIn]);
  for (const { standIn, stops } of covers) {
    for (const { round, host } of stops) casts[round][roleOf[host]] = standIn;
  }
  return casts.map((cast, round) => relabelled(design.rounds[order[round]], cast));
}

/** For a day longer than the design: the design, then copies of it with the players shuffled. */
function* repeatDesign(room, design, options) {
  const first = yield* followDesign(room, design, options);
  if (!first) return null;
  const suggested = [...first];
  while (suggested.length < room.rounds.length) {
    const cast = shuffled(upTo(design.size), options.random);
    suggested.push(...design.rounds.map((groups) => relabelled(groups, cast)));
  }
  return suggested;
}

/** With three out each round, they and a ghost are one more table, of the next design up. */
function* sitOutAsTable(room, design, options) {
  const ghost = room.size;
  const lockedCount = room.locked.rounds.length;
  const benches = room.rounds.map(({ out }) => [[ghost, ...out]]);
  const settled = [...room.locked.rounds, ...benches].slice(0, design.rounds.length);
  const found = yield* recognize(design, settled, options);
  if (!found) return null;
  const playerIn = completeCast(design, found.roleOf, upTo(design.size), options.random);
  return found.designRoundOf
    .slice(lockedCount)
    .map((round) => relabelled(design.rounds[round], playerIn));
}

/** A design whose roles sit out in order, cast in the order in which this room's players do. */
function* followSitOutDesign(room, designRounds, { random }) {
  const queues = [...room.rounds.map(({ out }) => out), upTo(room.size)];
  const cast = [...new Set(queues.flatMap((players) => shuffled(players, random)))];
  return designRounds.map((groups) => relabelled(groups, cast));
}

/** The starts worth trying in this room, likeliest first. Each is a generator of `options`. */
export function startsFor(room) {
  const { rounds, locked } = room;
  const tableCount = Math.max(...rounds.map(({ tableSizes }) => tableSizes.length));
  const hasRoundsLeft = (design) => design?.rounds.length > locked.rounds.length;
  const design = designFor(tableCount);
  const larger = rounds.every(({ out }) => out.length === 3) ? designFor(tableCount + 1) : null;
  const isFreshWithSitOuts = locked.rounds.length === 0 && rounds[0].out.length > 0;
  const withSitOuts = isFreshWithSitOuts ? sitOutDesignFor(room.size) : null;
  const starts = [];
  if (withSitOuts) starts.push((options) => followSitOutDesign(room, withSitOuts, options));
  if (hasRoundsLeft(larger)) starts.push((options) => sitOutAsTable(room, larger, options));
  if (hasRoundsLeft(design)) {
    starts.push((options) => followDesign(room, design, options));
    if (locked.rounds.length + rounds.length > design.rounds.length + 1) {
      starts.push((options) => repeatDesign(room, design, options));
    }
  }
  const greedy = function* () {
    return [];
  };
  const standingPlan = function* () {
    return rounds.map(({ standing }) => standing);
  };
  if (locked.rounds.length === 0) return [...starts, greedy];
  return [greedy, standingPlan, ...starts];
}
