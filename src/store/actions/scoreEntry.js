// Confirms warnings and overwrites before typed scores are saved.
import { roundOf } from '../../domain/event/rounds.js';
import { cardOf } from '../../domain/event/tables.js';
import { hasHands } from '../../domain/scoring/card.js';
import { scoreWarnings } from '../../domain/scoring/checks.js';
import { describeOverwrites } from '../../domain/scoring/draft.js';
import { scoresWithPlayer } from '../../domain/scoring/entry.js';
import { DEFAULT_RULES } from '../../domain/scoring/rules.js';
import { currentEvent } from '../events';
import { ask, confirm } from '../notices';
import { updateEventSettings } from './events';
import { reported } from './reported';
import { savePlayerScore, saveTableHands, saveTableTotals } from './scores';

const switchToTournamentPoints = (eventId) =>
  updateEventSettings(eventId, { ...currentEvent(eventId), rules: DEFAULT_RULES.points });

/** Returns true if `scores` should be saved. `checkedScores` are the ones to warn about. */
async function confirmScores(eventId, { round, table, scores, checkedScores = scores }) {
  const event = currentEvent(eventId);
  const warnings = scoreWarnings(checkedScores, event);
  const overwrites = describeOverwrites(event, roundOf(event, round), table, scores);
  if (warnings.length + overwrites.length === 0) return true;

  const offersSwitch = warnings.some(({ kind }) => kind === 'notZero');
  const choice = await ask({
    title: overwrites.length > 0 ? `Change table ${table}’s scores?` : 'Check these scores',
    text:
      overwrites.length > 0
        ? 'This table is already scored. History keeps the old figures.'
        : undefined,
    lines: [...warnings.map(({ text }) => text), ...overwrites],
    choices: [
      { label: warnings.length > 0 ? 'Save anyway' : 'Change the scores', value: 'save' },
      ...(offersSwitch ? [{ label: 'Switch to Tournament points', value: 'switch' }] : []),
    ],
    cancelLabel: 'Go back',
  });
  if (choice !== 'switch') return choice === 'save';
  if (!(await switchToTournamentPoints(eventId))) return false;
  return confirmScores(eventId, { round, table, scores, checkedScores });
}

/** `card` is `{ round, table, scores }`. Calls `onCommit` only if the scores are saved. */
export async function submitTableTotals(eventId, card, onCommit) {
  if (await confirmScores(eventId, card)) await saveTableTotals(eventId, card, onCommit);
}

export const submitPlayerScore = reported(async (eventId, round, score) => {
  const event = currentEvent(eventId);
  const { table, scores } = scoresWithPlayer(event, roundOf(event, round), score);
  // Until the table is complete, check only the new score so that earlier warnings do not repeat.
  const isComplete = scores.every(({ points }) => points !== null);
  const checkedScores = isComplete
    ? scores
    : scores.filter((other) => other === score || other.points === null);
  const confirmed = await confirmScores(eventId, { round, table, scores, checkedScores });
  return confirmed ? savePlayerScore(eventId, round, score) : null;
});

/** `card` is `{ round, table, hands }`. Asks first if the hands would replace typed totals. */
export async function submitTableHands(eventId, card) {
  const saved = cardOf(roundOf(currentEvent(eventId), card.round), card.table);
  const confirmed =
    !saved ||
    hasHands(saved) ||
    (await confirm({
      title: `Replace table ${card.table}’s totals?`,
      text: 'Its points will come from the hands instead. History keeps the old figures.',
      confirmLabel: 'Replace the totals',
    }));
  return confirmed ? saveTableHands(eventId, card) : null;
}
