// The catalogue of events on this device. It feeds the home list, so no event need be opened for it.
import { createSavedStore } from './savedStore';

/**
 * `summaries` maps an event's id to its summary and the name of its `record`.
 * `deleted` lists the summaries in Recently deleted, each with its `deletedAt`.
 */
export const useLibrary = createSavedStore(
  'library',
  { summaries: {}, deleted: [] },
  { essential: true },
);

export const summaryFor = (eventId) => useLibrary.getState().summaries[eventId];
