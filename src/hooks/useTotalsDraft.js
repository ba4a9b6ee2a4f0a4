import { formatScoreInput, parseScoreInput } from '../domain/scoring/draft.js';
import { scoresAt } from '../domain/scoring/entry.js';
import { setDraft, useDraft } from '../store/drafts';

/** Input state for one table's totals. Unsaved text is persisted as a draft, keyed by player id. */
export function useTotalsDraft(event, round, table) {
  const location = { eventId: event.id, round: round.number, table };
  const draft = useDraft(location);
  const rows = scoresAt(event, round, table).map((saved) => {
    const input = draft?.inputs[saved.playerId] ?? formatScoreInput(saved);
    return {
      playerId: saved.playerId,
      saved,
      input,
      score: parseScoreInput(saved.playerId, input),
    };
  });

  function setInput(playerId, fields) {
    const inputs = Object.fromEntries(rows.map((row) => [row.playerId, row.input]));
    inputs[playerId] = { ...inputs[playerId], ...fields };
    const isUnchanged = rows.every(
      (row) => JSON.stringify(inputs[row.playerId]) === JSON.stringify(formatScoreInput(row.saved)),
    );
    setDraft(location, isUnchanged ? null : { inputs });
  }

  return { rows, setInput, hasDraft: Boolean(draft), clearDraft: () => setDraft(location, null) };
}
