// The two rule sets. Every number is the director's to edit; these are where they start.
import { cacheByIdentity } from '../cache.js';

export const DEFAULT_RULES = {
  payouts: {
    system: 'payouts',
    throwerTimes: 2,
    othersTimes: 1,
    selfPickTimes: 2,
    jokerlessTimes: 2,
    throwerByExposures: [0, 0, 10, 20, 20],
    wallGame: 0,
    unfinished: 0,
  },
  points: {
    system: 'points',
    selfPickBonus: 10,
    jokerlessBonus: 20,
    throwerByExposures: [10, 10, 20, 25, 25],
    wallGame: 10,
    unfinished: 0,
  },
};

export const RULE_SET_NAMES = { payouts: 'Table payouts', points: 'Tournament points' };

export const LARGEST_RULE_NUMBER = 999;

/** Fills the numbers that `rules` leaves out with those of its rule set. */
export const fullRules = cacheByIdentity((rules) => ({ ...DEFAULT_RULES[rules.system], ...rules }));
