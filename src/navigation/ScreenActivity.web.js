import { useIsFocused } from '@react-navigation/native';
import { Activity } from 'react';

/**
 * Suspends a covered screen and removes it from the focus order. Otherwise its lists would measure
 * zero-height rows under `display: none` and mount every item.
 */
export const ScreenActivity = ({ children }) => (
  <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>
);
