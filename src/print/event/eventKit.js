import { sheetOf } from '../layout/sheet.js';
import { layOutCheckInSheet } from './checkInSheet.js';
import { layOutLivePoster } from './livePoster.js';
import { layOutPlayerSlips } from './playerSlips.js';
import { layOutRulesSheet } from './rulesSheet.js';
import { layOutScoreCards } from './scoreCards.js';
import { layOutSeatingChart } from './seatingChart.js';
import { layOutTableTents } from './tableTents.js';

/**
 * Concatenates the documents needed before round 1. `names` defaults to 'first', so that a
 * no-show does not invalidate the cards of later rounds.
 */
export function layOutEventKit(event, { names = 'first', ...options }) {
  const layOutPart = (document, choices) =>
    document(event, { ...options, round: 'all', ...choices });
  const hasSeats = event.rounds[0].seats.length > 0;
  const parts = [
    layOutPart(layOutCheckInSheet),
    layOutPart(layOutPlayerSlips, { players: 'all' }),
    hasSeats && layOutPart(layOutSeatingChart, { order: 'name' }),
    hasSeats && layOutPart(layOutSeatingChart, { order: 'table', round: 1 }),
    layOutPart(layOutRulesSheet),
    options.live && layOutPart(layOutLivePoster),
    layOutPart(layOutTableTents),
    layOutPart(layOutScoreCards, { names }),
  ].filter(Boolean);
  return {
    title: 'Event kit',
    sheet: sheetOf(options),
    styles: [...new Set(parts.map(({ styles }) => styles))],
    pages: parts.flatMap(({ pages }) => pages),
  };
}
