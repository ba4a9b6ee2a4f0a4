// What the app is telling or asking the director right now.
import { create } from 'zustand';
import { Refusal } from '../domain/refusal.js';

export const useNotices = create(() => ({ notice: null, question: null }));

/** Shows one line at the foot of the screen. `action` is `{ label, run }`. */
export const notify = (text, { tone = 'done', action } = {}) =>
  useNotices.setState({ notice: { text, tone, action, shownAt: Date.now() } });

export const clearNotice = () => useNotices.setState({ notice: null });

export const reasonFor = (error) =>
  error instanceof Refusal ? error.message : `That didn’t work: ${error.message}`;

export const notifyFailure = (error) => notify(reasonFor(error), { tone: 'error' });

/**
 * Asks in a sheet, and resolves to the chosen `value`, or to null when the sheet is dismissed.
 * `choices` is `[{ label, value, variant }]`; `lines` is an optional list under the `text`.
 */
export function ask({ title, text, lines, choices, cancelLabel = 'Cancel' }) {
  useNotices.getState().question?.answer(null);
  return new Promise((resolve) => {
    const answer = (value) => {
      useNotices.setState({ question: null });
      resolve(value);
    };
    useNotices.setState({ question: { title, text, lines, choices, cancelLabel, answer } });
  });
}

export const confirm = async ({ confirmLabel, danger, ...question }) =>
  (await ask({
    ...question,
    choices: [{ label: confirmLabel, value: true, variant: danger ? 'danger' : 'solid' }],
  })) === true;

export const confirmDiscard = () =>
  confirm({
    title: 'Leave without saving?',
    text: 'What you typed here hasn’t been saved.',
    confirmLabel: 'Leave without saving',
    cancelLabel: 'Keep editing',
    danger: true,
  });
