import { useEffect, useLayoutEffect, useState } from 'preact/hooks';
import { liveSecondsLeft } from '../src/domain/live/time.js';
import { serverNow } from './following.js';

const TICK_MS = 200;

const WIDE = matchMedia('(min-width: 56em) and (orientation: landscape)');

function useWatched(subscribe, read) {
  const [value, setValue] = useState(read);
  useLayoutEffect(() => {
    setValue(read());
    return subscribe(() => setValue(read()));
  }, [subscribe, read]);
  return value;
}

export const useStore = (store) => useWatched(store.subscribe, store.getState);

function watchWidth(onChange) {
  WIDE.addEventListener('change', onChange);
  return () => WIDE.removeEventListener('change', onChange);
}

const isWide = () => WIDE.matches;

export const useWide = () => useWatched(watchWidth, isWide);

const wholeSecondsLeft = (live) => Math.ceil(liveSecondsLeft(live, serverNow()));

export function useSecondsLeft(live) {
  const [, setShown] = useState(null);
  useEffect(() => {
    const timer = setInterval(() => setShown(wholeSecondsLeft(live)), TICK_MS);
    return () => clearInterval(timer);
  }, [live]);
  return wholeSecondsLeft(live);
}
