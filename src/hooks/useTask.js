import { useState } from 'react';
import { notifyFailure } from '../store/notices';

/** `[run, busy]` for a button whose work takes a moment. A failure is shown as a notice. */
export function useTask(task, onFailure = notifyFailure) {
  const [busy, setBusy] = useState(false);
  const run = async (...args) => {
    setBusy(true);
    try {
      await task(...args);
    } catch (error) {
      onFailure(error);
    }
    setBusy(false);
  };
  return [run, busy];
}
