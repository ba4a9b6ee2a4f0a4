import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../store/notices';

/**
 * Asks before a screen with unsaved typing is left. After saving, leave through the function that
 * this returns: `leave(() => navigation.goBack())`.
 */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: 'Leave without saving?',
      text: 'What you typed here hasn’t been saved.',
      confirmLabel: 'Leave without saving',
      cancelLabel: 'Keep editing',
      danger: true,
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return (leave) => {
    saved.current = true;
    leave();
  };
}
