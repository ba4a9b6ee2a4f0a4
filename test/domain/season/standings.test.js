import { seasonStandings } from '../../../src/domain/standings/season.js';
import { createLeague } from '../../support/scoredEvent.js';

function getMemberRow(tables, fields, id = 'Ann') {
  const {
    seasons: [season],
    events,
  } = createLeague(tables, fields);
  return seasonStandings(season, events).find(({ clubPlayerId }) => clubPlayerId === id);
}

const createSessions = (...annPoints) =>
  annPoints.map((points) => ({ Ann: points, Bev: 20, Cy: 5 }));

test('drops the lowest attended session and ignores a missed one', () => {
  expect(getMemberRow(createSessions(30, null, 10, 50), { dropLowest: 1 })).toMatchObject({
    total: 80,
    average: 40,
    attended: 3,
  });
});

test('the only session counts when dropLowest is 1', () => {
  expect(getMemberRow(createSessions(30), { dropLowest: 1 }).total).toBe(30);
});

test('a member below the minimum attendance is unranked', () => {
  expect(getMemberRow(createSessions(90, null, null, null))).toMatchObject({
    rank: null,
    needs: 1,
  });
});

test('reports the places gained since the previous session', () => {
  expect(getMemberRow(createSessions(0, 100), { rankBy: 'total' }).moved).toBe(2);
});

test('a guest has no row', () => {
  expect(getMemberRow([{ Ann: 0, Bev: 0, Guest: 50 }], {}, 'Guest')).toBeUndefined();
});

test('members with the same name keep separate rows', () => {
  const {
    seasons: [season],
    events,
  } = createLeague(createSessions(30, 30), { memberIds: ['Ann', 'Bev'] });
  const clubPlayers = ['Ann', 'Bev'].map((id) => ({ id, name: 'Ruth Adler' }));
  const rows = seasonStandings(season, events, clubPlayers).map(({ name, total }) => [name, total]);
  expect(rows).toEqual([
    ['Ruth Adler (member 1)', 60],
    ['Ruth Adler (member 2)', 40],
  ]);
});
