// Makes every table of one round legal, moving as few people from their planned table as it can.
//
// Those with no table left (newcomers, and anyone whose table has closed) fill the short tables
// first, and only then is anyone taken from a full one. No repair can move fewer.
import { SEATS } from '../event/tables.js';
import { cheapest, WEIGHTS } from './clashes.js';

const FULL = SEATS.length;

// Nobody is sent across a large hall when a table nearby will do, and the search stays quick.
const NEARBY_TABLES = 16;

const nearest = (tables, { number }) =>
  [...tables]
    .sort((first, second) => Math.abs(first.number - number) - Math.abs(second.number - number))
    .slice(0, NEARBY_TABLES);

/** Seats everyone whose table is still there. Stationary players sit down first. */
function sitAsPlanned({ playerIds, planned, homes }, tableCount) {
  const tables = Array.from({ length: tableCount }, (_, index) => ({ number: index + 1, ids: [] }));
  const standing = [];
  const sit = (id) => {
    const table = tables[homes.get(id) - 1] ?? tables[planned.get(id)?.table - 1];
    (table && table.ids.length < FULL ? table.ids : standing).push(id);
  };
  playerIds.filter((id) => homes.has(id)).forEach(sit);
  playerIds.filter((id) => !homes.has(id)).forEach(sit);
  return { tables, standing };
}

const chairsToFill = (tables, fewest) =>
  tables.reduce((sum, { ids }) => sum + Math.max(0, fewest - ids.length), 0);

/** The table counts that move fewest people: at most two, since more tables only add threes. */
function bestTableCounts(room) {
  const { playerIds, planned, homes, fewest } = room;
  const least = Math.ceil(playerIds.length / FULL);
  const inUse = playerIds.reduce((last, id) => Math.max(last, planned.get(id)?.table ?? 0), least);
  const most = Math.min(inUse, Math.floor(playerIds.length / fewest));
  if (most === least) return [least];

  const { tables, standing } = sitAsPlanned(room, most);
  const counts = tables.slice(least - 1).map(({ number }) => {
    const displaced = tables.slice(number).flatMap(({ ids }) => ids);
    const wanted = chairsToFill(tables.slice(0, number), fewest) - standing.length;
    const uprooted = displaced.filter((id) => homes.has(id)).length * playerIds.length;
    return { number, moves: Math.max(displaced.length, wanted) + uprooted };
  });
  const { moves } = cheapest(counts, (count) => count.moves);
  return counts.flatMap((count) => (count.moves === moves ? [count.number] : [])).slice(0, 2);
}

function costAt({ planned, current, homes, clash, seated }, id, { number, ids }) {
  const told = current.get(id)?.table ?? number;
  return (
    clash(id, ids) +
    ((homes.get(id) ?? number) === number ? 0 : WEIGHTS.awayFromHome) +
    ((planned.get(id)?.table ?? number) === number ? 0 : WEIGHTS.moved) +
    (told === number ? 0 : WEIGHTS[seated ? 'movedOnceSeated' : 'movedAgain'])
  );
}

/** A move is `{ id, from, to }`, with the `otherId` of whoever goes the other way in an exchange. */
function costOfMove(room, { id, from, to, otherId }) {
  const oneWay = (who, here, there) => costAt(room, who, there) - costAt(room, who, here);
  return otherId
    ? oneWay(id, from, to) + oneWay(otherId, to, from) - 2 * room.clash(id, [otherId])
    : oneWay(id, from, to);
}

function make({ id, from, to, otherId }) {
  from.ids.splice(from.ids.indexOf(id), 1);
  to.ids.push(id);
  if (otherId) make({ id: otherId, from: to, to: from });
}

function seatStanding(room, tables, standing) {
  const wasTold = (id) => Number(Boolean(room.current.get(id)?.table));
  let open = tables;
  [...standing]
    .sort((first, second) => wasTold(second) - wasTold(first))
    .forEach((id, seatedSoFar) => {
      const spare = standing.length - seatedSoFar > chairsToFill(open, room.fewest);
      open = open.filter(({ ids }) => ids.length < (spare ? FULL : room.fewest));
      cheapest(open, (table) => costAt(room, id, table), 0).ids.push(id);
    });
}

function topUp(room, tables, to) {
  const sentBefore = (id) => room.current.get(id)?.table === to.number;
  const leavesGap = (id) => (room.planned.get(id)?.seat === 'D' ? 0 : WEIGHTS.notSeatD);
  while (to.ids.length < room.fewest) {
    const full = tables.filter(({ ids }) => ids.length > room.fewest);
    const sources = [...full.filter(({ ids }) => ids.some(sentBefore)), ...nearest(full, to)];
    const moves = sources.flatMap((from) => from.ids.map((id) => ({ id, from, to })));
    make(cheapest(moves, (move) => costOfMove(room, move) + leavesGap(move.id)));
  }
}

/** `[{ id, table }]` for those who are off their planned table or have someone to avoid. */
function unsettled({ planned, avoiding }, tables) {
  const found = [];
  for (const table of tables) {
    for (const id of table.ids) {
      if (planned.get(id)?.table !== table.number || avoiding.has(id)) found.push({ id, table });
    }
  }
  return found;
}

/** Tries each clashing player elsewhere, and says whether that helped anyone. */
function easeClashes(room, tables) {
  const watched = unsettled(room, tables);
  const touched = [...new Set(watched.map(({ table }) => table))];
  let eased = false;
  for (const { id, table: from } of watched) {
    if (!from.ids.includes(id) || room.clash(id, from.ids) === 0) continue;
    const canLeave = from.ids.length > room.fewest;
    const moves = [...new Set([...nearest(touched, from), ...nearest(tables, from)])]
      .filter((to) => to !== from)
      .flatMap((to) => {
        const partners = canLeave && to.ids.length < FULL ? [null, ...to.ids] : to.ids;
        return partners.map((otherId) => ({ id, from, to, otherId }));
      });
    const best = cheapest(moves, (move) => costOfMove(room, move));
    if (best && costOfMove(room, best) < 0) {
      make(best);
      eased = true;
    }
  }
  return eased;
}

function mend(room, tableCount) {
  const { tables, standing } = sitAsPlanned(room, tableCount);
  seatStanding(room, tables, standing);
  for (const table of tables) if (table.ids.length < room.fewest) topUp(room, tables, table);
  while (easeClashes(room, tables));
  return tables;
}

/**
 * Gives `[{ number, ids }]`. The `room` has the `playerIds` to seat and the `fewest` that a table
 * may hold; Maps of their `planned` and `current` places and stationary `homes`; the Set of those
 * `avoiding` someone; `clash` from `clashesIn`; and whether the round is `seated` already.
 */
export function repairTables(room) {
  const repairs = bestTableCounts(room).map((count) => mend(room, count));
  return cheapest(repairs, (tables) =>
    unsettled(room, tables).reduce((sum, { id, table }) => sum + costAt(room, id, table), 0),
  );
}
