// An event is stored in parts, so that a score rewrites its own round and little else.
import { upgradeStored } from '../../domain/files/stored.js';

const numbered = (prefix, items) => items.map((item, index) => [`${prefix}${index + 1}`, item]);

function gather(prefix, parts) {
  const items = [];
  while (parts[`${prefix}${items.length + 1}`]) items.push(parts[`${prefix}${items.length + 1}`]);
  return items;
}

export const toParts = ({ players, rounds, ...head }, history) => ({
  head,
  players,
  ...Object.fromEntries([...numbered('round', rounds), ...numbered('history', history)]),
});

export function fromRecord({ version, parts }) {
  const stored = { ...parts.head, players: parts.players, rounds: gather('round', parts) };
  const { events } = upgradeStored({ events: [stored], seasons: [], clubPlayers: [] }, version);
  return { event: events[0], history: gather('history', parts) };
}
