// Puts players where the director says. Unlike a repair, this changes the plan itself.
import { roundOf, withRound } from '../event/rounds.js';
import { cardOf, placeOf, tableOf } from '../event/tables.js';
import { enteredScores } from '../scoring/card.js';
import { putCard, saveTotals } from '../scoring/entry.js';
import { currentPlaces, plannedPlaces, samePlace, seatingFrom } from './places.js';

/** Whoever the plan had in that chair gets the place that the player gives up. */
function claim(planned, playerId, place) {
  const [ownerId] =
    (!place.sitOut && [...planned].find(([, held]) => samePlace(held, place))) || [];
  if (ownerId && planned.has(playerId)) planned.set(ownerId, planned.get(playerId));
  else planned.delete(ownerId);
  planned.set(playerId, place);
}

/** Makes a table's card list those now at it, each with the score that they had in `before`. */
function refitCard(event, before, table) {
  const { number } = before;
  const { playerIds } = tableOf(roundOf(event, number), table);
  const card = cardOf(before, table);
  const entered = enteredScores(before, event.rules);
  const scores = playerIds.map(
    (playerId) => entered.get(playerId) ?? { playerId, points: null, mahjonggs: 0 },
  );
  const samePlayers =
    card?.playerIds.length === playerIds.length &&
    playerIds.every((id) => card.playerIds.includes(id));
  if (samePlayers) {
    return putCard(event, number, table, { ...card, playerIds, ...(card.scores && { scores }) });
  }
  if (!card && !playerIds.some((id) => entered.has(id))) return event;
  const partial = scores.some(({ points }) => points === null);
  return saveTotals(putCard(event, number, table, null), number, table, scores, { partial });
}

/** `placements` is `[[playerId, place]]`, where a null place takes the player out of the round. */
export function withPlacements(event, number, placements) {
  const round = roundOf(event, number);
  const places = currentPlaces(round);
  const planned = plannedPlaces(round);
  const touched = new Set();
  for (const [playerId, place] of placements) {
    touched.add(placeOf(round, playerId)?.table).add(place?.table);
    if (place) {
      places.set(playerId, place);
      claim(planned, playerId, place);
    } else places.delete(playerId);
  }
  return [...touched]
    .filter(Boolean)
    .reduce(
      (refitted, table) => refitCard(refitted, round, table),
      withRound(event, number, seatingFrom(places, planned)),
    );
}

/** One player takes over another's place in a round, if there is one and they have none. */
export function handOver(event, number, fromId, toId) {
  const round = roundOf(event, number);
  const place = placeOf(round, fromId);
  if (!place || placeOf(round, toId)) return event;
  return withPlacements(event, number, [
    [fromId, null],
    [toId, place],
  ]);
}
