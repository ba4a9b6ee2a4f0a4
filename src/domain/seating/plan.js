// Plans the seats of every round that hasn't been seated yet.
import { activePlayers } from '../event/players.js';
import { roundOf, withRound } from '../event/rounds.js';
import { SEATS } from '../event/tables.js';
import { seededRandom, shuffled } from '../random.js';
import { requireEnoughPlayers, roomLayout } from './layout.js';
import { FEWEST_TABLES_TO_ROTATE, nextTable } from './movement.js';
import { sitOutOrder } from './sitOuts.js';

function draw(playerIds, tableSizes, random) {
  const order = shuffled(playerIds, random);
  return tableSizes.flatMap((size, index) =>
    SEATS.slice(0, size).map((seat) => ({
      table: index + 1,
      seat,
      playerId: order.pop(),
      sitOut: false,
    })),
  );
}

function move(before, playerIds, movement) {
  const tableCount = Math.max(...before.map(({ table }) => table));
  const returning = playerIds.filter((id) => !before.some(({ playerId }) => playerId === id));
  return before.map((place) => ({
    ...place,
    table: nextTable(place.table, movement[place.seat], tableCount),
    playerId: playerIds.includes(place.playerId) ? place.playerId : returning.pop(),
  }));
}

export async function planRounds(event, { seed = event.seed, history = [], onProgress } = {}) {
  const random = seededRandom(seed);
  let planned = event;
  for (const { number } of event.rounds.filter(({ state }) => state === 'pending')) {
    const players = activePlayers(event).filter(({ joinedRound }) => joinedRound <= number);
    requireEnoughPlayers(players.length);
    const { tableSizes, sitOutCount } = roomLayout(players.length, event.oddMode);
    const playing = sitOutOrder(planned, number, players, history).map(({ id }) => id);
    const out = playing.splice(0, sitOutCount);
    const before = roundOf(planned, number - 1)?.seats.filter(({ sitOut }) => !sitOut) ?? [];
    const rotates =
      event.rotation === 'fixed' &&
      tableSizes.length >= FEWEST_TABLES_TO_ROTATE &&
      before.length === playing.length;
    planned = withRound(planned, number, {
      seats: [
        ...(rotates ? move(before, playing, event.movement) : draw(playing, tableSizes, random)),
        ...out.map((playerId) => ({ table: null, seat: null, playerId, sitOut: true })),
      ],
    });
  }
  onProgress?.(1);
  return planned;
}
