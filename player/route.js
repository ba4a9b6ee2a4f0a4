// The view is named after the address's #, so Back and reload work as players expect.
import { createStore } from 'zustand/vanilla';

function readAddress() {
  const [view, ...params] = location.hash.slice(1).split('/');
  return { view, params };
}

export const route = createStore(readAddress);

addEventListener('hashchange', () => route.setState(readAddress()));

/** Leaves a finished form out of the history. */
export const finish = () => location.replace('#me');
