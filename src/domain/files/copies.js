// Making one event from another.
import { createEvent, createPlayer, settingsOf } from '../event/create.js';
import { LIMITS } from '../limits.js';

const COPY = ' (copy)';

export const copyName = (name) =>
  [...name]
    .slice(0, LIMITS.titleLength - COPY.length)
    .join('')
    .trimEnd() + COPY;

/** A new draft, dated today and in no season, with the same settings and, if wanted, the roster. */
export function startFrom(source, { withRoster }, moment) {
  const draft = createEvent({ ...settingsOf(source), name: copyName(source.name) }, moment);
  if (!withRoster) return draft;
  const players = source.players.map(
    ({ name, clubId, clubPlayerId, fillIn, stationary, stationaryTable }, index) =>
      createPlayer({
        ...{ name, clubId, clubPlayerId, fillIn, stationary, stationaryTable },
        number: index + 1,
      }),
  );
  const newIds = new Map(source.players.map(({ id }, index) => [id, players[index].id]));
  const keepApart = source.keepApart.map((pair) => pair.map((id) => newIds.get(id)));
  return { ...draft, practice: source.practice, players, keepApart };
}
