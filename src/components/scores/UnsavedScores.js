import { useEventNavigation } from '../../hooks/useEventNavigation';
import { draftsOf, useDrafts } from '../../store/drafts';
import { Notice } from '../common/Notice';

/** Warns about the first draft of `event`, other than the one at `except` (`{ round, table }`). */
export const UnsavedScores = ({ event, except, onOpen }) => {
  const go = useEventNavigation(event.id);
  const draft = useDrafts(({ drafts }) =>
    draftsOf(event, drafts).find(
      ({ round, table }) => round !== except?.round || table !== except?.table,
    ),
  );
  if (!draft) return null;
  const { round, table } = draft;
  const params = { round, table: table ?? undefined, mode: table ? 'totals' : 'players' };
  return (
    <Notice
      tone="warning"
      text={`Round ${round}, ${table ? `table ${table}` : 'a player’s card'}: typed, but not saved.`}
      action={{ label: 'Open', run: () => (onOpen ? onOpen(params) : go.to('ScoreEntry', params)) }}
    />
  );
};
