// Repair, don't reshuffle: fits the standing plan to whoever is in the room now.
import { activePlayers } from '../event/players.js';
import { roundOf, withRound } from '../event/rounds.js';
import { placeOf, SEATS, sitOutsOf, tablesOf } from '../event/tables.js';
import { FEWEST_PLAYERS, roomLayout } from '../seating/layout.js';
import { sitOutOrder } from '../seating/sitOuts.js';
import { clashesIn } from './clashes.js';
import { firstUnstarted, playersDueIn, roundsFrom } from './lineup.js';
import { chair, currentPlaces, plannedPlaces, seatingFrom, SITTING_OUT } from './places.js';
import { repairTables } from './repairTables.js';

function layoutFor(event, playerCount) {
  const { tableSizes, sitOutCount } = roomLayout(playerCount, event.oddMode);
  const fewest = event.oddMode === 'sitOut' ? tableSizes[0] : FEWEST_PLAYERS;
  return { tableCount: tableSizes.length, sitOutCount, fewest };
}

/** Fewest sit-outs so far comes first. Among those, whoever can sit out with least upheaval. */
function chooseSitOuts(event, round, players, { planned, layout, history }) {
  const before = event.rounds.slice(0, round.number - 1).flatMap(sitOutsOf);
  const after = roundsFrom(event, round.number + 1).flatMap(sitOutsOf);
  const upheaval = (place) => {
    if (!place) return 2;
    if (place.sitOut) return 0;
    return place.table > layout.tableCount ? 1 : 3;
  };
  const reluctance = players.map(({ id, status }) => {
    // Someone who came only to stand in for this round came to play it.
    const turns = status === 'active' ? before.filter((out) => out === id).length : round.number;
    return turns * 8 + upheaval(planned.get(id)) * 2 + Number(after.includes(id));
  });
  const chosen = [];
  for (let level = 0; chosen.length < layout.sitOutCount; level += 1) {
    const willing = players.filter((_, index) => reluctance[index] === level);
    if (willing.length > 0) chosen.push(...sitOutOrder(event, round.number, willing, history));
  }
  return chosen.slice(0, layout.sitOutCount).map(({ id }) => id);
}

/** The chosen table or, failing that, the one that each stationary player last had. */
function homesFor(event, round, planned, lastTable) {
  const earlier = event.rounds.slice(0, round.number - 1).reverse();
  const homes = new Map();
  for (const { id, stationary, stationaryTable } of activePlayers(event)) {
    if (!stationary) continue;
    const had = [...earlier.map((each) => placeOf(each, id)), planned.get(id)];
    const home = [stationaryTable, ...had.map((place) => place?.table)].find(
      (table) => table && table <= lastTable,
    );
    if (home) homes.set(id, home);
  }
  return homes;
}

/** Whoever has a claim on a chair at their table keeps it, and the rest take what is free. */
function takeChairs(places, { number, ids }, claims) {
  const free = new Set(SEATS);
  for (const claim of claims) {
    for (const id of ids) {
      const place = !places.has(id) && claim.get(id);
      if (place?.table === number && free.delete(place.seat)) places.set(id, place);
    }
  }
  const spare = [...free];
  for (const id of ids) if (!places.has(id)) places.set(id, chair(number, spare.shift()));
}

function reseat(event, round, players, context) {
  const { planned, current, layout } = context;
  const out = layout.sitOutCount > 0 ? chooseSitOuts(event, round, players, context) : [];
  const playerIds = players.map(({ id }) => id).filter((id) => !out.includes(id));
  const tables = repairTables({
    playerIds,
    planned,
    current,
    fewest: layout.fewest,
    homes: homesFor(event, round, planned, Math.floor(playerIds.length / layout.fewest)),
    avoiding: new Set(event.keepApart.flat()),
    clash: clashesIn(event, round.number),
    seated: round.state === 'seated',
  });
  const places = new Map();
  for (const table of tables) takeChairs(places, table, [planned, current]);
  for (const id of out) places.set(id, SITTING_OUT);
  return places;
}

const isLegal = (seating, { sitOutCount, fewest }) =>
  sitOutsOf(seating).length === sitOutCount &&
  tablesOf(seating).every(
    ({ table, seats }, index) => table === index + 1 && seats.length >= fewest,
  );

function repairRound(event, round, { rework, history }) {
  const players = playersDueIn(event, round);
  // With too few for a table the seats wait as they are, so that nothing is lost if people return.
  if (round.seats.length === 0 || players.length < FEWEST_PLAYERS) return event;

  const due = new Set(players.map(({ id }) => id));
  const staying = { seats: round.seats.filter(({ playerId }) => due.has(playerId)) };
  const onlyLeavers = !rework && staying.seats.length === due.size;
  if (onlyLeavers && due.size === round.seats.length) return event;

  const layout = layoutFor(event, due.size);
  const planned = plannedPlaces(round);
  const current = currentPlaces(staying);
  const places =
    onlyLeavers && isLegal(staying, layout)
      ? current
      : reseat(event, round, players, { planned, current, layout, history });
  return withRound(event, round.number, seatingFrom(places, planned));
}

/** Whether anyone in both versions of a round sits out in one and plays in the other. */
export const sitOutsDiffer = (before, after) =>
  sitOutsOf(after).some((id) => !placeOf(before, id)?.sitOut) ||
  sitOutsOf(before).some((id) => placeOf(after, id)?.table);

/**
 * Repairs each planned round, starting `from` the first that hasn't started. A round whose players
 * haven't changed is left alone, unless `rework` says that something else about it has.
 * `history` is the season's earlier sessions, for the order of sit-outs.
 */
export function repairRounds(
  event,
  { from = firstUnstarted(event), rework = false, history } = {},
) {
  let repaired = event;
  let turnsChanged = false;
  for (const round of roundsFrom(event, from)) {
    repaired = repairRound(repaired, round, { rework: rework || turnsChanged, history });
    turnsChanged ||= sitOutsDiffer(round, roundOf(repaired, round.number));
  }
  return repaired;
}
