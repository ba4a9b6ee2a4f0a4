// Figures typed for a table but not yet saved. They outlive the screen, and a restart.
import debounce from 'lodash.debounce';
import { roundOf } from '../domain/event/rounds.js';
import { tableOf } from '../domain/event/tables.js';
import { summaryFor } from './library';
import { createSavedStore } from './savedStore';
import { useSaving } from './saving';

const PAUSE_MS = 200;

/** A draft is its place (`eventId`, `round`, `table`) and what was typed. By player, `table` is null. */
export const useDrafts = createSavedStore('drafts', { drafts: [] });

const saveDrafts = debounce(() => {
  const drafts = useDrafts.getState().drafts.filter(({ eventId }) => summaryFor(eventId));
  if (useSaving.getState().leading) useDrafts.change({ drafts });
}, PAUSE_MS);

const isAt = (place) => (draft) =>
  draft.eventId === place.eventId && draft.round === place.round && draft.table === place.table;

export const useDraft = (place) => useDrafts(({ drafts }) => drafts.find(isAt(place)));

/** Null drops the draft. */
export function setDraft(place, typed) {
  const { drafts } = useDrafts.getState();
  const others = drafts.filter((draft) => !isAt(place)(draft));
  if (!typed && others.length === drafts.length) return;
  useDrafts.setState({ drafts: typed ? [...others, { ...typed, ...place }] : others });
  saveDrafts();
  if (!typed) saveDrafts.flush();
}

export function draftsOf(event, drafts = useDrafts.getState().drafts) {
  return drafts.filter(({ eventId, round: number, table }) => {
    const round = eventId === event.id && roundOf(event, number);
    return round && round.state !== 'pending' && (table === null || tableOf(round, table));
  });
}
