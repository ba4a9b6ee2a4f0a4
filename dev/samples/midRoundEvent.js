import { madeUpNames } from '../../src/domain/event/madeUpNames.js';
import { DEFAULT_RULES } from '../../src/domain/scoring/rules.js';
import { playedEvent } from './playedEvent.js';

const LONG_NAME = 'Wilhelmina Featherstonehaugh-Cholmondely';

/** 42 players, one with a 40-character name. Round 2 is in play with three cards missing. */
export const createMidRoundEvent = (fields) =>
  playedEvent({
    players: [...madeUpNames(41), LONG_NAME],
    rules: DEFAULT_RULES.points,
    closed: 1,
    owed: [3, 7, 10],
    ...fields,
  });
