// Selects the wall board view from the event state. `board.pinnedView` overrides it.
import { clockRound, clockState, secondsLeft } from '../clock/clock.js';
import { currentRound, hasScores } from '../event/rounds.js';
import { owedTables } from '../event/tables.js';

export const VIEW_NAMES = {
  welcome: 'Welcome',
  seats: 'Find your seat',
  clock: 'Clock',
  owed: 'Cards owed',
  standings: 'Standings',
  season: 'Season',
  winners: 'Winners',
};

export const areStandingsHidden = ({ board }) => board.hideStandings && !board.showWinners;

export const showsStandings = (event) => !areStandingsHidden(event) && hasScores(event);

/** Maps each pinnable view to whether it has content. */
export function getAvailableViews(event) {
  const round = clockRound(event);
  return {
    welcome: true,
    seats: Boolean(currentRound(event)),
    clock: Boolean(round),
    owed: Boolean(round) && owedTables(round).length > 0,
    standings: showsStandings(event),
    ...(event.seasonId && { season: !areStandingsHidden(event) }),
  };
}

function getAutomaticViews(event, now) {
  const round = clockRound(event);
  if (!round) return ['standings'];
  if (round.state === 'seated') return ['seats'];
  const timeLeft = clockState(round) !== 'ready' && secondsLeft(event, round, now) > 0;
  return timeLeft ? ['clock'] : ['owed', 'standings'];
}

export function getBoardView(event, now) {
  if (event.state === 'finished' && event.board.showWinners) return 'winners';
  const available = getAvailableViews(event);
  const candidates = [event.board.pinnedView, ...getAutomaticViews(event, now)];
  return candidates.find((view) => available[view]) ?? 'welcome';
}
