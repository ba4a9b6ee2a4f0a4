import { createEvent, createPlayer } from '../../src/domain/event/create.js';
import { madeUpNames } from '../../src/domain/event/madeUpNames.js';

/** An event with a roster and no seats. `players` is a count or a list of names. */
export function draftEvent({ players = 16, seed = 1, now = Date.now(), ...fields } = {}) {
  const names = Array.isArray(players) ? players : madeUpNames(players);
  return {
    ...createEvent({ name: 'Spring Charity Classic', ...fields }, { now, seed }),
    players: names.map((name, index) => createPlayer({ name, number: index + 1 })),
  };
}
