// Decides who plays which role of a design, and which of its rounds are used.
//
// A room smaller than the design is made up with "ghosts", numbered after the players, whose tables
// are three-handed. In a larger one, "stand-ins" have no role and take the chair of whoever is out.
import { exchange, forEachPair, pickFrom, upTo } from '../lists.js';

const CLASH_STRAIN = 20;
const SHARE_OF_BUDGET = 0.7;
const TRIES_PER_PLAYER = 80;

/** Pairs who mustn't meet: kept apart, stationary at different tables, or making a table of two. */
function pairsToPart({ apart, stationary, homeOf, rounds }, ghosts) {
  const pairs = [...apart];
  forEachPair(ghosts, (one, other) => pairs.push([one, other]));
  forEachPair(stationary, (one, other) => {
    if (homeOf[one] !== homeOf[other]) pairs.push([one, other]);
  });
  const atFullTables = stationary.filter((player) => rounds[0].tableSizes[homeOf[player]] === 4);
  return [...pairs, ...atFullTables.flatMap((player) => ghosts.map((ghost) => [player, ghost]))];
}

/** A function that says how far the cast, as it is then, falls short of the room's needs. */
function strainGauge(room, design, cast, pairs) {
  const { roleOf, playerIn, order, roundCount, ghosts, covers } = cast;
  const seen = new Int32Array(room.size + 4);
  const sittingFor = upTo(roundCount).map(() => [...seen.keys()]);
  for (const { standIn, stops } of covers) {
    for (const { round, host } of stops) sittingFor[round][host] = standIn;
  }
  const withRoles = pairs.filter((pair) => pair.every((player) => roleOf[player] !== undefined));

  /** Counts a visit to everyone at `host`'s table, and returns how many visits they had had. */
  function visit(round, host) {
    const roles = design.tableOf[order[round]][roleOf[host]];
    let earlier = 0;
    for (let side = 0; side < 4; side += 1) {
      if (playerIn[roles[side]] === host) continue;
      const player = sittingFor[round][playerIn[roles[side]]];
      earlier += seen[player];
      seen[player] += 1;
    }
    return earlier;
  }

  // Each tour should keep finding new people: a stand-in's opponents, or all the ghosts' together.
  const tours = covers.map(({ standIn, stops }) => {
    const before = room.locked.met.slice(standIn * room.stride, (standIn + 1) * room.stride);
    for (const player of pairs.filter((pair) => pair.includes(standIn)).flat())
      before[player] = CLASH_STRAIN;
    return { before, stops };
  });
  tours.push({
    before: room.locked.shortTurns,
    stops: ghosts.flatMap((host) => upTo(roundCount).map((round) => ({ round, host }))),
  });

  return () => {
    let strain = 0;
    withRoles.forEach((pair) => {
      const round = order.indexOf(design.meetIn[roleOf[pair[0]]][roleOf[pair[1]]]);
      if (round >= 0 && round < roundCount) strain += CLASH_STRAIN;
    });
    tours.forEach(({ before, stops }) => {
      seen.fill(0).set(before);
      for (let stop = 0; stop < stops.length; stop += 1)
        strain += visit(stops[stop].round, stops[stop].host);
    });
    return strain;
  };
}

/** Improves `cast` in place by exchanging two roles or two rounds whenever that does no harm. */
export function* improveCast(room, design, cast, { random, budget, persistence }) {
  const { roleOf, playerIn, order, roundCount, ghosts, covers } = cast;
  const pairs = pairsToPart(room, ghosts);
  const hosts = covers.flatMap(({ stops }) => stops.map(({ host }) => host));
  const involved = [...new Set([...ghosts, ...hosts, ...pairs.flat()])].filter(
    (player) => roleOf[player] !== undefined,
  );
  const measure = strainGauge(room, design, cast, pairs);

  const exchangeRoles = (one, other) => {
    exchange(playerIn, roleOf[one], roleOf[other]);
    exchange(roleOf, one, other);
  };
  const meetsAgain = (player) =>
    player < room.size &&
    room.locked.rounds.length > 0 &&
    order.some((round) =>
      design.tableOf[round][roleOf[player]].some(
        (role) =>
          playerIn[role] < room.size && room.locked.met[player * room.stride + playerIn[role]],
      ),
    );

  let strain = measure();
  const keepsGain = () => {
    const after = measure();
    if (after > strain) return false;
    strain = after;
    return true;
  };
  const mostTries = TRIES_PER_PLAYER * involved.length * persistence;
  for (
    let tries = 0;
    tries < mostTries && strain > 0 && budget.spent < SHARE_OF_BUDGET;
    tries += 1
  ) {
    if (tries % 4 === 0) {
      const used = Math.floor(random() * roundCount);
      const other = Math.floor(random() * order.length);
      exchange(order, used, other);
      if (!keepsGain()) exchange(order, used, other);
      yield;
    } else {
      const one = pickFrom(involved, random);
      const other = pickFrom(playerIn, random);
      exchangeRoles(one, other);
      if (meetsAgain(one) || meetsAgain(other) || !keepsGain()) exchangeRoles(one, other);
    }
  }
}
