// Every field that a backup may hold. Seats, cards and hands come in tens of thousands, too many
// for yup, so play.js checks those lists.
import { array, boolean, lazy, number, object, string } from 'yup';
import { WARNING_MARKS } from '../clock/warnings.js';
import { PLAYER_RULES, SETTING_RULES, shortText, wholeNumber } from '../event/settings.js';
import { SEATS } from '../event/tables.js';
import { LIMITS } from '../limits.js';
import { DEFAULT_RULES, LARGEST_RULE_NUMBER } from '../scoring/rules.js';
import { SEASON_RULES } from '../season/sessions.js';

// Ids become keys of plain objects, where "constructor" and its kin are already taken.
const isId = (text) => /^[^\p{Cc}\p{Cs}]{1,100}$/u.test(text) && !(text in Object.prototype);

export const isInstant = (text) =>
  typeof text === 'string' && /^\d{4}-\d\d-\d\dT/.test(text) && !Number.isNaN(Date.parse(text));

const textThat = (holds) => string().test({ name: 'form', skipAbsent: true, test: holds });
const id = textThat(isId).required();
const instant = textThat(isInstant).required();
const flag = boolean().required();
const oneOf = (...values) => string().required().oneOf(values);
const list = array().required();
const ids = array(id)
  .required()
  .test('distinct', (all) => new Set(all).size === all.length);
const eachOf = (keys, ruleFor) =>
  object(Object.fromEntries(keys.map((key) => [key, ruleFor(key)]))).required();

const MAX_PLAYER_NUMBER = 999_999;

const seatAssignment = object({
  table: wholeNumber(1, LIMITS.players).nullable(),
  seat: oneOf(...SEATS).nullable(),
  sitOut: flag,
});

const ruleNumber = wholeNumber(0, LARGEST_RULE_NUMBER);
const RULE_FIELDS = {
  system: oneOf(...Object.keys(DEFAULT_RULES)),
  throwerByExposures: array(ruleNumber).required().length(5),
};

export const usualRules = (given) =>
  given?.system === 'points' ? DEFAULT_RULES.points : DEFAULT_RULES.payouts;

const rules = lazy((given) =>
  eachOf(Object.keys(usualRules(given)), (key) => RULE_FIELDS[key] ?? ruleNumber),
);

const isSlip = (codes) =>
  Array.isArray(codes) &&
  codes.every(
    (code) => code === null || (typeof code === 'string' && /^(out|\d+[A-D])$/.test(code)),
  );

// Someone who joins or leaves after the last round does so in the round after it.
const roundNumber = wholeNumber(1, LIMITS.rounds + 1);

const { name, date, kind, ...inherited } = SETTING_RULES;

const SETTINGS = object({
  ...inherited,
  rules,
  movement: eachOf(SEATS, () => wholeNumber(-LIMITS.players, LIMITS.players)),
});

export const EVENT = object({
  id,
  name,
  date,
  kind,
  seasonId: id.nullable(),
  practice: flag,
  state: oneOf('draft', 'running', 'finished'),
  ...SETTINGS.fields,
  seed: number().required().integer(),
  keepApart: array(ids.length(2)).required(),
  lastPlayerNumber: wholeNumber(0, MAX_PLAYER_NUMBER),
  printedSlips: object()
    .nullable()
    .test('slips', (slips) => Object.values(slips ?? {}).every(isSlip)),
  message: shortText(LIMITS.messageLength).nullable(),
  recentMessages: array(shortText(LIMITS.messageLength).required()).required(),
  board: object({
    pinnedView: string().nullable(),
    hideStandings: flag,
    showWinners: flag,
  }).required(),
  updatedAt: instant,
  players: list,
  rounds: list,
});

export const PLAYER = object({
  id,
  ...PLAYER_RULES,
  number: wholeNumber(1, MAX_PLAYER_NUMBER),
  clubPlayerId: id.nullable(),
  status: oneOf('active', 'late', 'withdrawn'),
  joinedRound: roundNumber,
  leftRound: roundNumber.nullable(),
  checkedIn: flag,
  fillIn: flag,
  stationary: flag,
  stationaryTable: wholeNumber(1, LIMITS.players).nullable(),
});

export const ROUND = object({
  id,
  number: roundNumber,
  state: oneOf('pending', 'seated', 'inPlay', 'closed'),
  clockStartedAt: instant.nullable(),
  clockPausedRemainingSec: number().nullable().min(0).max(1e6),
  clockWarning: object({ mark: number().required().oneOf(WARNING_MARKS), at: instant }).nullable(),
  repairs: array(
    object({ playerId: id, from: seatAssignment.nullable().defined() }).required(),
  ).required(),
  substitutes: array(object({ playerId: id, substituteId: id }).required()).required(),
  seats: list,
  cards: list,
  adjustments: list,
});

export const SEASON = object({
  id,
  name,
  ...SEASON_RULES,
  rankBy: oneOf('average', 'total'),
  ended: flag,
  sessionIds: ids,
  memberIds: ids,
  initialSessionId: id.nullable(),
  leftIds: ids,
  settings: SETTINGS.required(),
});

export const CLUB_PLAYER = object({ id, ...PLAYER_RULES });

export const CONTENTS = object({ events: list, seasons: list, clubPlayers: list });
