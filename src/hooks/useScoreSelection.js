import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { getScoringRound } from '../domain/event/nextStep.js';
import { roundOf } from '../domain/event/rounds.js';
import { cardOf, nextOwedTable, tableOf, tablesOf } from '../domain/event/tables.js';
import { hasHands } from '../domain/scoring/card.js';

const MODES = ['totals', 'hands', 'players'];
const URL_SYNC_DELAY_MS = 400;

function getDefaultMode(event, card) {
  if (!card) return event.scoreMode;
  return hasHands(card) ? 'hands' : 'totals';
}

// A missing or invalid round, table or mode in `requested` is replaced by its default.
function resolveSelection(event, requested) {
  const requestedRound = roundOf(event, requested.round);
  const round =
    requestedRound && requestedRound.state !== 'pending' ? requestedRound : getScoringRound(event);
  const table = tableOf(round, requested.table)
    ? requested.table
    : (nextOwedTable(round) ?? tablesOf(round)[0].table);
  const mode = MODES.includes(requested.mode)
    ? requested.mode
    : getDefaultMode(event, cardOf(round, table));
  return { round: round.number, table, mode };
}

/**
 * Score Entry's `{ round, table, mode }` and a stable setter. The selection is local state, copied
 * to the route after a delay so that saving a card does not wait for a navigation update.
 */
export function useScoreSelection(event, params) {
  const navigation = useNavigation();
  const [requested, setRequested] = useState(params);
  const [previousParams, setPreviousParams] = useState(params);
  const selection = resolveSelection(event, requested);
  const { round, table, mode } = selection;

  if (params !== previousParams) {
    setPreviousParams(params);
    setRequested(params);
  } else if (requested.round !== round || requested.table !== table || requested.mode !== mode) {
    // Store the defaults. Otherwise saving a card would change them.
    setRequested(selection);
  }

  useEffect(() => {
    const timeout = setTimeout(
      () => navigation.setParams({ round, table, mode }),
      URL_SYNC_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [navigation, round, table, mode]);

  return [selection, setRequested];
}
