import ArrowTurnBackwardIcon from '@hugeicons/core-free-icons/ArrowTurnBackwardIcon';
import { undo } from '../store/changeEvent';
import { useOpenEvents } from '../store/events';

/** A header action that undoes the event's latest change. Disabled when there is none. */
export function useUndoAction(eventId) {
  const canUndo = useOpenEvents((opened) => opened[eventId]?.undoSteps.length > 0);
  return {
    icon: ArrowTurnBackwardIcon,
    label: 'Undo last change',
    disabled: !canUndo,
    onPress: () => undo(eventId),
  };
}
