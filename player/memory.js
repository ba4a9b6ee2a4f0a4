// What this phone remembers about one link, so that a reload loses nothing typed.
import { v4 as newId } from 'uuid';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { linkId } from './server.js';

/**
 * `me` is the chosen player's key and `code` the event code once it has been accepted. `drafts` and
 * `sent` hold score cards by `cardKey`.
 */
export const memory = createStore(
  persist(() => ({ phone: null, me: null, code: '', checkedIn: [], drafts: {}, sent: {} }), {
    name: `windrose-${linkId}`,
  }),
);

memory.setState(({ phone }) => ({ phone: phone ?? newId() }));

export const cardKey = ({ round, table }) => `${round}/${table}`;

export const rememberCard = (shelf, card, value) =>
  memory.setState((state) => ({ [shelf]: { ...state[shelf], [cardKey(card)]: value } }));
