// Approves and rejects table submissions.
import { isoInstant } from '../../domain/dates.js';
import { reviewSubmissions } from '../../domain/live/approvals.js';
import { Refusal } from '../../domain/refusal.js';
import { saveTotals } from '../../domain/scoring/entry.js';
import { countOf } from '../../domain/text.js';
import { notifyOnceSaved, reported } from '../actions/reported';
import { changeEvent } from '../changeEvent';
import { getActiveLink, getStoredLink, updateLink } from './links';
import { queueDecision } from './sending';

const isPending = (eventId, { id }) =>
  Boolean(getActiveLink(eventId)?.submissions.some((submission) => submission.id === id));

// Updates the local queue immediately and sends the decision through the outbox.
function setSubmissionState(eventId, submission, state, reason) {
  const link = getStoredLink(eventId);
  if (!link) return;
  const submissions = link.submissions.filter(({ id }) => id !== submission.id);
  const decided = link.decided.filter((id) => id !== submission.id);
  if (state === 'pending') submissions.push(submission);
  else decided.push(submission.id);
  updateLink(eventId, { submissions, decided });
  queueDecision(eventId, submission, state, reason);
}

function applySubmission(event, submission, approvedAt) {
  const [{ lines, obstacle }] = reviewSubmissions(event, [submission]);
  if (obstacle) throw new Refusal(obstacle);
  const scores = lines.map(({ sent }) => sent);
  return saveTotals(event, submission.round, submission.table, scores, {
    source: 'submitted',
    approvedAt,
  });
}

/** Saves `submissions` as one undoable change. Already decided ones are ignored. */
export const approveSubmissions = reported(async (eventId, submissions) => {
  const pending = submissions.filter((submission) => isPending(eventId, submission));
  if (pending.length === 0) return;
  const linkId = getStoredLink(eventId).id;
  const approvedAt = isoInstant(Date.now());

  function setStates(state) {
    if (getStoredLink(eventId)?.id !== linkId) return;
    for (const submission of pending) setSubmissionState(eventId, submission, state);
  }

  setStates('approved');
  const updated = await changeEvent(eventId, {
    name: 'approveSubmissions',
    label: `${pending.length === 1 ? `Table ${pending[0].table}` : countOf(pending.length, 'table')} approved`,
    apply: (event) =>
      pending.reduce((state, submission) => applySubmission(state, submission, approvedAt), event),
    onUndo: () => setStates('pending'),
  });
  if (!updated) setStates('pending');
});

export const rejectSubmission = reported((eventId, submission, reason) => {
  if (!isPending(eventId, submission)) return;
  setSubmissionState(eventId, submission, 'rejected', reason);
  notifyOnceSaved(`Table ${submission.table}’s card rejected`, {
    label: 'Undo',
    run: () => setSubmissionState(eventId, submission, 'pending'),
  });
});
