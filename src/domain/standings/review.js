// What a director should look at before closing a round or finishing, since it could change a prize.
import { displayName } from '../event/players.js';
import { tablesOf } from '../event/tables.js';
import { enteredScores, hasHands } from '../scoring/card.js';
import { scoreWarnings } from '../scoring/checks.js';
import { countOf, formatRank, listOf } from '../text.js';
import { eventStandings, topPlaces } from './event.js';

const PRIZE_PLACES = 3;

/** The tables of a round with a blank seat: `[{ table, text }]`. */
export function blankTables(event, round) {
  const scores = enteredScores(round, event.rules);
  return tablesOf(round).flatMap(({ table, playerIds }) => {
    const blank = playerIds.filter((id) => !scores.has(id)).map((id) => displayName(event, id));
    if (blank.length === 0) return [];
    const text = blank.length === playerIds.length ? 'No card.' : `No score for ${listOf(blank)}.`;
    return [{ table, text }];
  });
}

const typedCards = (round) => round.cards.filter((card) => !hasHands(card));

const overriddenWarnings = (event, round) =>
  typedCards(round).flatMap(({ table, scores }) =>
    scoreWarnings(scores, event).map(({ text }) => ({ table, text })),
  );

function uncountedCards(event, round) {
  if (event.tiebreak !== 'mjHeadToHead') return [];
  const ranked = topPlaces(eventStandings(event), Infinity);
  const prizeTotals = new Set(topPlaces(ranked, PRIZE_PLACES).map(({ total }) => total));
  const isLevel = ({ total }, index) =>
    prizeTotals.has(total) &&
    [ranked[index - 1], ranked[index + 1]].some((r) => r?.total === total);
  const contenders = new Set(ranked.filter(isLevel).map(({ playerId }) => playerId));
  return typedCards(round)
    .filter(({ scores }) => scores.every(({ mahjonggs }) => mahjonggs === 0))
    .map(({ table, playerIds }) => ({ table, tied: playerIds.filter((id) => contenders.has(id)) }))
    .filter(({ tied }) => tied.length > 0)
    .map(({ table, tied }) => ({
      table,
      text: `No mah-jongg count, and it could break the tie for ${listOf(tied.map((id) => displayName(event, id)))}.`,
    }));
}

const creditedLeaders = (event) =>
  topPlaces(eventStandings(event), PRIZE_PLACES).flatMap((row) => {
    const credits = row.cells.filter(({ credit }) => credit).length;
    const text = `Ranked ${formatRank(row)} with ${countOf(credits, 'round')} credited, not played.`;
    return credits > 0 ? [{ playerId: row.playerId, text }] : [];
  });

/**
 * Takes the event as it would stand once finished, and gives `[{ title, items }]`.
 * An item has its `text` and either a `round` and `table` or a `playerId`.
 */
export function reviewFindings(finished) {
  const inPlayedRounds = (find) =>
    finished.rounds
      .filter(({ cards }) => cards.length > 0)
      .flatMap((round) => find(finished, round).map((item) => ({ ...item, round: round.number })));
  return [
    { title: 'Blank scores, which count as missed', items: inPlayedRounds(blankTables) },
    { title: 'Saved despite a warning', items: inPlayedRounds(overriddenWarnings) },
    { title: 'Leaders with credited rounds', items: creditedLeaders(finished) },
    { title: 'Ties that a missing count could change', items: inPlayedRounds(uncountedCards) },
  ].filter(({ items }) => items.length > 0);
}
