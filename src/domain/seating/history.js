// What a season's earlier sessions mean for today's seating. People are matched by clubPlayerId.
import { cacheByIdentity } from '../cache.js';
import { playerOf } from '../event/players.js';
import { hasStarted } from '../event/rounds.js';
import { sitOutsOf } from '../event/tables.js';

/** Rounds that people really sat through. A finished event's unplayed rounds count for nobody. */
export const playedRounds = (session) =>
  session.rounds.filter((round) =>
    session.state === 'finished' ? hasStarted(round) : round.state !== 'pending',
  );

/** A clubPlayerId for each sit-out of the session. */
export const membersWhoSatOut = cacheByIdentity((session) =>
  playedRounds(session)
    .flatMap(sitOutsOf)
    .map((playerId) => playerOf(session, playerId)?.clubPlayerId)
    .filter(Boolean),
);
