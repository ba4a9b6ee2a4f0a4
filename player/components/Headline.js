import { topPlaces } from '../../src/domain/standings/event.js';
import { listOf } from '../../src/domain/text.js';
import { Clock } from './Clock.js';

export function stageOf({ state, round, roundCount }) {
  if (state === 'finished') return 'Finished';
  return round ? `Round ${round} of ${roundCount}` : 'Welcome';
}

function headlineOf({ state, round, standings, players }) {
  if (state === 'finished') {
    const winners = topPlaces(standings?.rows ?? [], 1).map(({ player }) => player.name);
    return winners.length > 0 ? `Won by ${listOf(winners, 3)}` : 'Thank you for playing';
  }
  if (round) return `Round ${round} is over`;
  const expected = players.filter(({ status }) => status !== 'withdrawn');
  if (expected.length === 0) return 'Starting soon';
  return `${expected.filter(({ checkedIn }) => checkedIn).length} of ${expected.length} checked in`;
}

/** The clock while a round is open, and otherwise where the day stands. */
export const Headline = ({ live }) =>
  live.clock ? <Clock live={live} /> : <p className="headline">{headlineOf(live)}</p>;
