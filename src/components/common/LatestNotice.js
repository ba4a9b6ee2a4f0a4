import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { clearNotice, useNotices } from '../../store/notices';
import { Notice } from './Notice';

const SHOWN_MS = 10_000;

/** What was just saved, with its Undo, or what just went wrong. An error stays until dismissed. */
export const LatestNotice = ({ errorsOnly, style }) => {
  const notice = useNotices((state) => state.notice);
  const isError = notice?.tone === 'error';

  useEffect(() => {
    if (!notice || errorsOnly) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = isError ? null : setTimeout(clearNotice, notice.shownAt + SHOWN_MS - Date.now());
    return () => clearTimeout(timer);
  }, [notice, isError, errorsOnly]);

  if (!notice || (errorsOnly && !isError)) return null;
  return (
    <View style={style}>
      <Notice {...notice} onDismiss={isError ? clearNotice : undefined} />
    </View>
  );
};
