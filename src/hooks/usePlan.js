import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isPlanned } from '../domain/changes/plan.js';
import { activePlayers } from '../domain/event/players.js';
import { FEWEST_PLAYERS } from '../domain/seating/layout.js';
import { draftPlan, ensurePlanned } from '../store/actions/seating';
import { useSaving } from '../store/saving';

/** Plans pending rounds that have no seats, while the screen is focused and `isEnabled` is true. */
export function useAutoPlan(event, isEnabled = true) {
  const isFocused = useIsFocused();
  const isLeader = useSaving(({ leading }) => leading);
  const needsPlan = !isPlanned(event) && activePlayers(event).length >= FEWEST_PLAYERS;
  const shouldPlan = isEnabled && isFocused && isLeader && needsPlan;
  useEffect(() => {
    if (shouldPlan) ensurePlanned(event.id);
  }, [shouldPlan, event.id]);
}

/** Computes an alternative plan without saving it. `base` is the event that `draft` was made from. */
export function useDraftPlan(event, rotation) {
  const [result, setResult] = useState({});
  const [progress, setProgress] = useState(0);
  useEffect(() => {
    let isCurrent = true;
    draftPlan(event, rotation, (value) => isCurrent && setProgress(value)).then(
      (draft) => isCurrent && setResult({ base: event, draft }),
      (error) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [event, rotation]);
  return { ...result, progress };
}
