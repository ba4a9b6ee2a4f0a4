import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Calls the stable function `request` when the screen gains focus, and then every `intervalMs` if
 * given. Returns `{ data, error, retry }`. `data` keeps its last value after an error.
 */
export function useRequest(request, intervalMs) {
  const [state, setState] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    let isCurrent = true;
    const sendRequest = () =>
      request().then(
        (data) => isCurrent && setState({ data }),
        (error) => isCurrent && setState(({ data }) => ({ data, error })),
      );
    sendRequest();
    const interval = intervalMs && setInterval(sendRequest, intervalMs);
    return () => {
      isCurrent = false;
      clearInterval(interval);
    };
  }, [request, intervalMs, isFocused, attemptCount]);

  return { ...state, retry: () => setAttemptCount(attemptCount + 1) };
}
