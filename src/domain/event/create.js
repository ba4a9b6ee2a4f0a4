// The event document as it starts out. Every field, and its default, is here.
import { v4 as newId } from 'uuid';
import { dayOf, isoInstant } from '../dates.js';
import { DEFAULT_RULES } from '../scoring/rules.js';

/** What a new event, a duplicate or a season's next session inherits. */
export const DEFAULT_SETTINGS = {
  roundCount: 4,
  roundMinutes: 40,
  rotation: 'variety',
  oddMode: 'threeHanded',
  scoreMode: 'totals',
  missedCredit: 'zero',
  tiebreak: 'shared',
  rules: DEFAULT_RULES.payouts,
  gamesPerRound: 4,
  movement: { A: 1, B: -1, C: 2, D: -2 },
  seatLabels: 'letters',
};

export const settingsOf = (source) =>
  Object.fromEntries(
    Object.entries(DEFAULT_SETTINGS).map(([key, usual]) => [key, source?.[key] ?? usual]),
  );

export const createRound = (number) => ({
  id: newId(),
  number,
  state: 'pending',
  clockStartedAt: null,
  clockPausedRemainingSec: null,
  clockWarning: null,
  seats: [],
  cards: [],
  adjustments: [],
  repairs: [],
  substitutes: [],
});

export const createPlayer = (fields) => ({
  id: newId(),
  clubId: null,
  clubPlayerId: null,
  status: 'active',
  joinedRound: 1,
  leftRound: null,
  checkedIn: false,
  fillIn: false,
  stationary: false,
  stationaryTable: null,
  ...fields,
});

export function createEvent(fields, { now, seed }) {
  const settings = settingsOf(fields);
  return {
    id: newId(),
    name: fields.name,
    date: fields.date ?? dayOf(now),
    kind: fields.kind ?? 'tournament',
    seasonId: fields.seasonId ?? null,
    practice: fields.practice ?? false,
    state: 'draft',
    ...settings,
    seed,
    keepApart: [],
    lastPlayerNumber: 0,
    printedSlips: null,
    message: null,
    recentMessages: [],
    board: { pinnedView: null, hideStandings: false, showWinners: false },
    updatedAt: isoInstant(now),
    players: [],
    rounds: Array.from({ length: settings.roundCount }, (_, index) => createRound(index + 1)),
  };
}
