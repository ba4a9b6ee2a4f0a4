import { matchClubPlayers, mergeMembers } from '../../../src/domain/season/clubPlayers.js';
import { createSeason } from '../../../src/domain/season/create.js';
import {
  attachSession,
  enrolMembers,
  getNextSessionFields,
} from '../../../src/domain/season/sessions.js';
import { upTo } from '../../../src/domain/seating/lists.js';

const CLUB_PLAYERS = [
  { id: 'ruth', name: 'Ruth Adler', clubId: 'A7' },
  { id: 'mei', name: 'Mei Tanaka', clubId: null },
  { id: 'pat-1', name: 'Pat Lee', clubId: null },
  { id: 'pat-2', name: 'Pat Lee', clubId: null },
];
const SEASON = createSeason({
  name: 'League',
  memberIds: ['ruth', 'mei', 'pat-1'],
  leftIds: ['mei'],
});

const matchEntry = (entry, players = []) => matchClubPlayers(CLUB_PLAYERS, { players }, [entry])[0];

describe('matchClubPlayers', () => {
  test('a club ID is a certain match', () => {
    expect(matchEntry({ name: 'R. Adler', clubId: 'a7' })).toMatchObject({
      match: { id: 'ruth' },
      isCertain: true,
    });
  });

  test('a name is an uncertain match', () => {
    expect(matchEntry({ name: 'mei tanaka' })).toMatchObject({
      match: { id: 'mei' },
      isCertain: false,
    });
  });

  test('a name shared by two club players has no match', () => {
    expect(matchEntry({ name: 'Pat Lee' }).match).toBeNull();
  });

  test('a different club ID has no match', () => {
    expect(matchEntry({ name: 'Ruth Adler', clubId: 'B2' }).match).toBeNull();
  });

  test('a club player already on the roster has no match', () => {
    expect(matchEntry({ name: 'Mei Tanaka' }, [{ clubPlayerId: 'mei' }]).match).toBeNull();
  });
});

test('the next session is dated seven days after the previous one', () => {
  expect(getNextSessionFields(SEASON, { date: '2027-03-09' }).date).toBe('2027-03-16');
});

test('a session excludes members who have left', () => {
  const { players } = enrolMembers({}, SEASON, CLUB_PLAYERS);
  expect(players.map(({ clubPlayerId }) => clubPlayerId)).toEqual(['ruth', 'pat-1']);
});

test('a session inherits a stationary table from the previous session', () => {
  const previous = {
    players: [{ id: 'old', clubPlayerId: 'ruth', stationary: true, stationaryTable: 2 }],
    keepApart: [],
  };
  expect(enrolMembers({}, SEASON, CLUB_PLAYERS, previous).players[0].stationaryTable).toBe(2);
});

test('rejects session 105', () => {
  expect(() => attachSession({ ...SEASON, sessionIds: upTo(104) }, 'next')).toThrow(
    'at most 104 sessions',
  );
});

test('merging a member who left into an active member leaves one active member', () => {
  expect(mergeMembers(SEASON, 'mei', 'ruth')).toMatchObject({
    memberIds: ['ruth', 'pat-1'],
    leftIds: [],
  });
});
