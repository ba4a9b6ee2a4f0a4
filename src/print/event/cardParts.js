// Layout shared by table cards and player cards.
import { describeRules } from '../../domain/scoring/describe.js';
import { RULE_SET_NAMES } from '../../domain/scoring/rules.js';
import { fit } from '../layout/fit.js';
import { html } from '../layout/html.js';
import { numbersTo } from '../layout/sheet.js';

/** Write-in columns that fit `availableWidth`, in the same order as Score Entry. */
export function createScoreColumns({ gamesPerRound }, availableWidth) {
  const width = Math.min(22, availableWidth / (gamesPerRound + 3.2));
  return [
    ...numbersTo(gamesPerRound).map((game) => ({
      label: width < 12 ? `G${game}` : `Game ${game}`,
    })),
    { label: 'Total', width: 1.2 * width, look: 'centre boxed' },
    { label: 'Mahjs' },
    { label: 'Initials' },
  ].map((column) => ({ width, look: 'centre', ...column }));
}

export const getRulesHeight = (em) => 0.52 * em * em + 5;

/** The event's own scoring rules, as the small print at the foot of a card. */
export function renderRulesNote({ rules }, { width, em }) {
  const name = RULE_SET_NAMES[rules.system];
  const lines = describeRules(rules);
  const text = `${name}.${lines.map(({ label, text }) => ` ${label}: ${text}.`).join('')}`;
  const marked = [
    html`<b>${name}.</b>`,
    lines.map(({ label, text }) => html` <span class="strong">${label}:</span> ${text}.`),
  ];
  return fit(text, { width, height: getRulesHeight(em) - 3 }, 0.76 * em, { look: 'notes', marked });
}
