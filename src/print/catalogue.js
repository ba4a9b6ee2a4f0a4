// Print Centre metadata. Separate from the renderers so that those can be lazy-loaded.
import { penChanges } from '../domain/changes/moves.js';

/**
 * Keyed by document kind. `showsSeats` requires a seating plan, and `showsRules` displays the
 * rule set. `lockedBecause(event, live)` returns a message if the document is unavailable.
 */
export const CATALOGUE = {
  eventKit: { title: 'Event kit', showsSeats: true, showsRules: true },
  checkInSheet: {
    stage: 'Before play',
    title: 'Check-in sheet',
    blurb: 'For the door, A to Z',
    showsSeats: true,
  },
  playerSlips: {
    stage: 'Before play',
    title: 'Player slips',
    blurb: 'Everyone’s seats for the day',
    showsSeats: true,
  },
  tableTents: {
    stage: 'Before play',
    title: 'Table tents',
    blurb: 'Fold one for each table',
    showsSeats: true,
  },
  rulesSheet: {
    stage: 'Before play',
    title: 'Rules sheet',
    blurb: 'Your rules on one page',
    showsRules: true,
  },
  seatingChart: {
    stage: 'During play',
    title: 'Seating chart',
    blurb: 'By table, or A to Z',
    showsSeats: true,
  },
  scoreCards: {
    stage: 'During play',
    title: 'Score cards',
    blurb: 'For each table or player',
    showsSeats: true,
    showsRules: true,
  },
  penChanges: {
    stage: 'During play',
    title: 'Changes by pen',
    blurb: 'What to correct on the slips',
    lockedBecause: (event) => penChanges(event).length === 0 && 'Nobody’s seat has changed.',
  },
  livePoster: {
    stage: 'During play',
    title: 'Live link poster',
    blurb: 'The QR code, for the wall',
    lockedBecause: (_event, live) => !live && 'Switch the live link on first.',
  },
  standings: { stage: 'After play', title: 'Standings', blurb: 'Ranked, or A to Z to check' },
  certificates: {
    stage: 'After play',
    title: 'Certificates',
    blurb: 'For the winners',
    lockedBecause: (event) => event.state !== 'finished' && 'Finish the event first.',
  },
};
