// Validates the Event Setup form and applies it to an existing event.
import { dropPlan, pendingRounds, planStands } from '../changes/plan.js';
import { fieldErrors } from '../fieldErrors.js';
import { Refusal } from '../refusal.js';
import { LARGEST_RULE_NUMBER } from '../scoring/rules.js';
import { sumOf, upTo } from '../seating/lists.js';
import { countOf, tidy } from '../text.js';
import { createRound, settingsOf } from './create.js';
import { currentRound, hasScores } from './rounds.js';
import { SETTING_RULES, wholeNumber } from './settings.js';

const MAX_MOVEMENT_OFFSET = 20;

const getValueError = (rule, value) => fieldErrors({ value: rule }, { value }).value;

export const getRuleNumberError = (value) =>
  getValueError(wholeNumber(0, LARGEST_RULE_NUMBER), value);

export const MOVEMENT_RANGE = { min: -MAX_MOVEMENT_OFFSET, max: MAX_MOVEMENT_OFFSET };

export const getOffsetError = (value) =>
  getValueError(wholeNumber(MOVEMENT_RANGE.min, MOVEMENT_RANGE.max), value);

/** Returns messages keyed by field name, or `{}`. Pass `event` when editing an existing event. */
export function getSettingsErrors(values, event) {
  const { system, ...ruleNumbers } = values.rules;
  const seatedRoundCount = (event && currentRound(event)?.number) ?? 0;
  const errors = {
    rules: Object.values(ruleNumbers).flat().map(getRuleNumberError).find(Boolean),
    movement: Object.values(values.movement).map(getOffsetError).find(Boolean),
    roundCount:
      values.roundCount < seatedRoundCount &&
      `Round ${seatedRoundCount} is already seated. To stop sooner, finish the event early.`,
    ...fieldErrors(SETTING_RULES, { ...values, name: tidy(values.name) }),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}

const hasChanged = (event, values, field) =>
  JSON.stringify(event[field]) !== JSON.stringify(values[field]);

const changesSeating = (event, values) =>
  hasChanged(event, values, 'rotation') ||
  hasChanged(event, values, 'oddMode') ||
  (values.rotation === 'fixed' && hasChanged(event, values, 'movement'));

/** Describes the effects of `values` on existing seats and scores, for a confirmation dialog. */
export function describeSettingsImpact(event, values) {
  const handCount = sumOf(
    event.rounds.flatMap((round) => round.cards),
    (card) => card.hands?.length ?? 0,
  );
  const changesRanking = ['missedCredit', 'tiebreak'].some((field) =>
    hasChanged(event, values, field),
  );
  return [
    handCount > 0 &&
      hasChanged(event, values, 'rules') &&
      `${countOf(handCount, 'hand')} already entered will be scored again by the new rules. Typed totals stay as they are.`,
    planStands(event) &&
      changesSeating(event, values) &&
      pendingRounds(event).length > 0 &&
      `Rounds not yet seated will be planned again${event.printedSlips ? ', so the printed slips will be out of date' : ''}. Seated rounds stay as they are.`,
    hasScores(event) &&
      changesRanking &&
      'The standings will be worked out again, so places may change.',
  ].filter(Boolean);
}

function resizeRounds(event, roundCount) {
  const rounds = upTo(roundCount).map((index) => event.rounds[index] ?? createRound(index + 1));
  return { ...event, rounds };
}

export function applySettings(event, values) {
  const [error] = Object.values(getSettingsErrors(values, event));
  if (error) throw new Refusal(error);
  const { name, date, kind, seasonId } = values;
  const updated = resizeRounds(
    { ...event, ...settingsOf(values), name: tidy(name), date, kind, seasonId },
    values.roundCount,
  );
  return changesSeating(event, values) ? dropPlan(updated) : updated;
}
