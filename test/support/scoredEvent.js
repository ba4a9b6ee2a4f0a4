import { randomUUID } from 'node:crypto';
import { draftEvent } from '../../dev/samples/draftEvent.js';
import { chair } from '../../src/domain/changes/places.js';
import { daysAfter } from '../../src/domain/dates.js';
import { playerOf } from '../../src/domain/event/players.js';
import { closeRound, finishEvent, roundOf, withRound } from '../../src/domain/event/rounds.js';
import { SEATS, tableOf } from '../../src/domain/event/tables.js';
import { playerKey } from '../../src/domain/live/mirror.js';
import { toLadderResult } from '../../src/domain/plus/ladderResult.js';
import { saveTotals } from '../../src/domain/scoring/entry.js';
import { createClubPlayer, createSeason } from '../../src/domain/season/create.js';
import { eventStandings } from '../../src/domain/standings/event.js';
import { formatRank } from '../../src/domain/text.js';
import { getIds } from './eventSteps.js';

/**
 * Builds an event from explicit results. `rounds` is a list of rounds, each a list of tables, each
 * `{ [name]: points }`. A value can also be `[points, mahjonggs]`, and null points are blank.
 */
export function createScoredEvent(rounds, { extraNames = [], isClosed = true, ...fields } = {}) {
  const names = [...new Set([...rounds.flat().flatMap(Object.keys), ...extraNames])];
  let event = draftEvent({ players: names, roundCount: rounds.length, ...fields });
  rounds.forEach((tables, roundIndex) => {
    const number = roundIndex + 1;
    const cards = tables.map((table) =>
      Object.entries(table).map(([name, value]) => {
        const [points, mahjonggs = 0] = [value].flat();
        return { playerId: getPlayerId(event, name), points, mahjonggs };
      }),
    );
    const seats = cards.flatMap((scores, tableIndex) =>
      scores.map(({ playerId }, index) => ({ ...chair(tableIndex + 1, SEATS[index]), playerId })),
    );
    event = withRound(event, number, { state: 'seated', seats });
    cards.forEach((scores, tableIndex) => {
      event = saveTotals(event, number, tableIndex + 1, scores);
    });
    if (isClosed) event = closeRound(event, number);
  });
  return event;
}

export const getPlayerId = (event, name) => event.players.find((player) => player.name === name).id;

export const getRow = (event, name) =>
  eventStandings(event).find(({ playerId }) => playerId === getPlayerId(event, name));

/** Returns the standings as strings such as "T2 Bev". */
export const listRanks = (event) =>
  eventStandings(event).map((row) => `${formatRank(row)} ${playerOf(event, row.playerId).name}`);

/** A player-page submission of `points`, in seat order. */
export function createSubmission(event, round, table, points) {
  const payload = tableOf(roundOf(event, round), table).seats.map(({ seat, playerId }, index) => ({
    seat,
    player: playerKey(playerOf(event, playerId)),
    points: points[index],
    mahjonggs: 0,
  }));
  return { id: randomUUID(), round, table, payload };
}

/** A finished one-table event. Player names are used as club player ids. */
function createClubEvent(table, fields) {
  const event = finishEvent(createScoredEvent([[table]], fields));
  return {
    ...event,
    players: event.players.map((player) => ({ ...player, clubPlayerId: player.name })),
  };
}

export const createLadderResult = (table, fields) => toLadderResult(createClubEvent(table, fields));

/** Backup contents for a season with one single-table session per entry of `tables`. */
export function createLeague(tables, fields) {
  const season = createSeason({ name: 'League', memberIds: ['Ann', 'Bev', 'Cy'], ...fields });
  const events = tables.map((table, index) =>
    createClubEvent(table, {
      kind: 'session',
      seasonId: season.id,
      date: daysAfter('2027-01-05', index * 7),
    }),
  );
  const names = [...new Set(tables.flatMap(Object.keys))];
  return {
    events,
    seasons: [{ ...season, sessionIds: getIds(events) }],
    clubPlayers: names.map((name) => createClubPlayer({ id: name, name })),
  };
}
