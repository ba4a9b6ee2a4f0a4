// A season and a club player as they start out. Every field, and its default, is here.
import { v4 as newId } from 'uuid';
import { settingsOf } from '../event/create.js';

export const createSeason = ({ settings, ...fields }) => ({
  id: newId(),
  dropLowest: 0,
  rankBy: 'average',
  // Null stands for half the sessions held.
  minAttendance: null,
  ended: false,
  sessionIds: [],
  memberIds: [],
  // The session whose roster defines the members, if the season had none when it was attached.
  initialSessionId: null,
  // Members who have left keep their place in the table, but aren't on new sessions' rosters.
  leftIds: [],
  ...fields,
  settings: settingsOf(settings),
});

export const createClubPlayer = (fields) => ({ id: newId(), clubId: null, ...fields });
