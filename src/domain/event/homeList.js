// Orders the events and seasons on the home screen.
import { summarizeSeason } from '../season/sessions.js';
import { searchKey } from '../text.js';

const UNDATED = '9999-12-31';

/** The running event that changed last, otherwise a draft dated `today`, otherwise undefined. */
export function findFeaturedEvent(summaries, today) {
  const recentFirst = [...summaries].sort((first, second) =>
    second.updatedAt.localeCompare(first.updatedAt),
  );
  const candidates = [
    ...recentFirst.filter(({ state }) => state === 'running'),
    ...recentFirst.filter(({ state, date }) => state === 'draft' && date === today),
  ];
  return candidates.find(({ practice }) => !practice) ?? candidates[0];
}

/**
 * Returns `[{ type: 'event' | 'season', summary }]`, newest first. A finished session is listed
 * only when `query` matches it, because its season already represents it.
 */
export function listHomeItems(summaries, seasons, query) {
  const key = searchKey(query);
  const events = summaries.filter(
    ({ seasonId, state }) => key || !seasonId || state !== 'finished',
  );
  return [
    ...events.map((summary) => ({ type: 'event', summary })),
    ...seasons.map((season) => ({ type: 'season', summary: summarizeSeason(season, summaries) })),
  ]
    .filter(({ summary }) => searchKey(summary.name).includes(key))
    .sort((first, second) =>
      (second.summary.date ?? UNDATED).localeCompare(first.summary.date ?? UNDATED),
    );
}
