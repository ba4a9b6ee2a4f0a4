import * as rounds from '../../domain/event/rounds.js';
import { blankTables } from '../../domain/standings/review.js';
import { changeEvent } from '../changeEvent';
import { draftsOf } from '../drafts';
import { currentEvent } from '../events';
import { confirm } from '../notices';

function blankLines(event, number) {
  const typed = draftsOf(event).filter(({ round }) => round === number);
  return blankTables(event, rounds.roundOf(event, number)).map(({ table, text }) => {
    const unsaved = typed.some((draft) => draft.table === table);
    return `Table ${table}: ${unsaved ? 'Typed, but not saved.' : text}`;
  });
}

export async function closeRound(eventId, number) {
  const lines = blankLines(currentEvent(eventId), number);
  const question = {
    title: `Close round ${number} with blanks?`,
    text: 'Blank seats will count as a missed round. You can still enter them later.',
    lines,
    confirmLabel: `Close round ${number}`,
    cancelLabel: 'Not yet',
  };
  if (lines.length > 0 && !(await confirm(question))) return null;
  return changeEvent(eventId, {
    name: 'closeRound',
    label: `Round ${number} closed`,
    apply: (event) => rounds.closeRound(event, number),
  });
}

export const reopenRound = (eventId, number) =>
  changeEvent(eventId, {
    name: 'reopenRound',
    label: `Round ${number} reopened`,
    apply: (event) => rounds.reopenRound(event, number),
  });

export const finishEvent = (eventId) =>
  changeEvent(eventId, { name: 'finishEvent', label: 'Event finished', apply: rounds.finishEvent });

export const reopenEvent = (eventId) =>
  changeEvent(eventId, { name: 'reopenEvent', label: 'Event reopened', apply: rounds.reopenEvent });
