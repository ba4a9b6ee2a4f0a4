import { playerOf } from '../../domain/event/players.js';
import { DAYS_KEPT } from '../../domain/files/deleted.js';
import { createSeason } from '../../domain/season/create.js';
import {
  addMembers,
  getActiveMemberIds,
  getNextSessionFields,
  removeMember,
} from '../../domain/season/sessions.js';
import { countOf, tidy } from '../../domain/text.js';
import { findSeason, saveSeason, useClub } from '../club';
import { keepEvent, openedOf, openEvents } from '../events';
import { summaryFor } from '../library';
import { confirmLinkLoss } from '../live/lifecycle';
import { ask } from '../notices';
import { ensureRosterLinked, linkEntries, saveNewClubPlayers } from './clubPlayers';
import { createNewEvent, loadLatestSession } from './events';
import { deleteEvent } from './library';
import { notifyOnceSaved, reported } from './reported';

/** Creates a season, or updates `seasonId`, from the Season Setup `values`. Returns its id. */
export const saveSeasonSettings = reported((seasonId, values) => {
  const { dropLowest, rankBy, minAttendance } = values;
  const fields = { name: tidy(values.name), dropLowest, rankBy, minAttendance, settings: values };
  const season = createSeason({ ...findSeason(seasonId), ...fields });
  saveSeason(season);
  return season.id;
});

/** Creates the next session and returns its event id. */
export const addSession = reported(async (seasonId) => {
  const season = findSeason(seasonId);
  return createNewEvent(getNextSessionFields(season, await loadLatestSession(season)));
});

/** `entries` is `[{ name, clubId, clubPlayerId }]`. Returns true if the members were added. */
export const addSeasonMembers = reported(async (seasonId, entries) => {
  const players = getActiveMemberIds(findSeason(seasonId)).map((clubPlayerId) => ({
    clubPlayerId,
  }));
  const linked = await linkEntries({ players }, entries);
  if (!linked) return false;
  saveSeason(
    addMembers(
      findSeason(seasonId),
      linked.map(({ clubPlayerId }) => clubPlayerId),
    ),
  );
  saveNewClubPlayers(linked);
  notifyOnceSaved(
    `${linked.length === 1 ? linked[0].name : countOf(linked.length, 'member')} joined the season`,
  );
  return true;
});

export const removeSeasonMember = reported((seasonId, { clubPlayerId, name, attended }) => {
  saveSeason(removeMember(findSeason(seasonId), clubPlayerId, attended > 0));
  const rejoinSeason = () => addSeasonMembers(seasonId, [{ name, clubPlayerId }]);
  notifyOnceSaved(`${name} left the season`, { label: 'Undo', run: rejoinSeason });
});

export const setSeasonEnded = reported((seasonId, ended) => {
  saveSeason({ ...findSeason(seasonId), ended });
  notifyOnceSaved(ended ? 'Season ended' : 'Season reopened');
});

function askAboutSessions(name, sessionCount) {
  const title = `Delete “${name}”?`;
  if (sessionCount === 0) {
    const choices = [{ label: 'Delete the season', value: 'keep', variant: 'danger' }];
    return ask({
      title,
      text: 'It has no sessions. Its members stay in your club players.',
      choices,
    });
  }
  return ask({
    title,
    text: `The member list and season standings go for good. Its ${countOf(sessionCount, 'session')} can stay in your events, or move to Recently deleted for ${DAYS_KEPT} days.`,
    choices: [
      { label: 'Delete the season, keep its sessions', value: 'keep' },
      { label: 'Delete the season and its sessions', value: 'delete', variant: 'danger' },
    ],
  });
}

/** Returns true if the season was deleted. All writes happen in one tick, so they commit atomically. */
export const deleteSeason = reported(async (seasonId) => {
  const season = findSeason(seasonId);
  const sessionIds = season.sessionIds.filter(summaryFor);
  const choice = await askAboutSessions(season.name, sessionIds.length);
  if (!choice || (choice === 'delete' && !(await confirmLinkLoss(sessionIds)))) return false;
  if (choice === 'delete') sessionIds.forEach((id) => deleteEvent(id));
  else {
    for (const session of await openEvents(sessionIds)) {
      const event = { ...session, kind: 'tournament', seasonId: null };
      keepEvent({ event, history: openedOf(session.id).history, undoSteps: [] });
    }
  }
  useClub.change({ seasons: useClub.getState().seasons.filter(({ id }) => id !== seasonId) });
  notifyOnceSaved(`“${season.name}” deleted`);
  return true;
});

export const promoteGuest = reported(async (eventId, playerId) => {
  const event = await ensureRosterLinked(eventId);
  return event && addSeasonMembers(event.seasonId, [playerOf(event, playerId)]);
});
