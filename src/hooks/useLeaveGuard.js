import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../store/notices';

/**
 * Asks before a screen with unsaved typing is left. After saving, leave through the function that
 * this returns: `leave(() => navigation.goBack())`.
 */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (leave) => {
    saved.current = true;
    leave();
  };
}
