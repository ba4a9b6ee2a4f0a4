// What a season's earlier sessions mean for today's seating.
import { hasStarted } from '../event/rounds.js';

/** Rounds that people really sat through. A finished event's unplayed rounds count for nobody. */
export const playedRounds = (session) =>
  session.rounds.filter((round) =>
    session.state === 'finished' ? hasStarted(round) : round.state !== 'pending',
  );
