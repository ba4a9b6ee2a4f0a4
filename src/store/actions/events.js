// Creates events and edits their settings.
import { createEvent, settingsOf } from '../../domain/event/create.js';
import { applySettings, describeSettingsImpact } from '../../domain/event/editSettings.js';
import { practiceEvent } from '../../domain/event/practice.js';
import { createSeason } from '../../domain/season/create.js';
import {
  addMembers,
  attachSession,
  detachSession,
  enrolMembers,
} from '../../domain/season/sessions.js';
import { sessionsOf } from '../../domain/standings/season.js';
import { tidy } from '../../domain/text.js';
import { changeEvent } from '../changeEvent';
import { findSeason, saveSeason, useClub } from '../club';
import { addEvent, currentEvent, openEvent, thisMoment } from '../events';
import { useLibrary } from '../library';
import { confirm } from '../notices';
import { useSettings } from '../settings';
import { reported } from './reported';

/** Loads the season's last session. A read error returns undefined, since it only supplies defaults. */
export async function loadLatestSession(season) {
  const latest = sessionsOf(season, Object.values(useLibrary.getState().summaries)).at(-1);
  return latest && openEvent(latest.id).catch(() => undefined);
}

// Returns the selected season, a new unsaved season named `seasonName`, or null for a tournament.
function resolveSeason(values) {
  if (values.kind !== 'session') return null;
  return (
    findSeason(values.seasonId) ?? createSeason({ name: tidy(values.seasonName), settings: values })
  );
}

/** Creates an event from the Event Setup `values`. Returns its id, or null on failure. */
export const createNewEvent = reported(async (values) => {
  const selected = resolveSeason(values);
  const previous = selected && (await loadLatestSession(selected));
  const season = selected && (findSeason(selected.id) ?? selected);
  const event = createEvent(
    { ...values, name: tidy(values.name), seasonId: season?.id },
    thisMoment(),
  );
  if (season) saveSeason(attachSession(season, event.id));
  addEvent(season ? enrolMembers(event, season, useClub.getState().clubPlayers, previous) : event);
  useSettings.change({ lastEventSettings: settingsOf(values) });
  return event.id;
});

export const createSampleEvent = reported(async () => {
  const event = await practiceEvent(thisMoment());
  addEvent(event);
  return event.id;
});

// Makes `season.sessionIds` agree with `event.seasonId` for every season.
function syncSessionIds(eventId) {
  const { seasonId } = currentEvent(eventId);
  const syncSeason = (season) =>
    (season.id === seasonId ? attachSession : detachSession)(season, eventId);
  useClub.change({ seasons: useClub.getState().seasons.map(syncSeason) });
}

/** Returns the updated event, or null if the change was cancelled or refused. */
export const updateEventSettings = reported(async (eventId, values) => {
  const event = currentEvent(eventId);
  const lines = describeSettingsImpact(event, values);
  if (
    lines.length > 0 &&
    !(await confirm({ title: 'Save these changes?', lines, confirmLabel: 'Save changes' }))
  )
    return null;

  const selected = resolveSeason(values);
  const season = selected && attachSession(selected, eventId);
  const updated = await changeEvent(eventId, {
    name: 'updateSettings',
    label: 'Settings saved',
    apply: (state) => applySettings(state, { ...values, seasonId: season?.id ?? null }),
    onUndo: () => syncSessionIds(eventId),
  });
  if (!updated) return null;
  if (season && season.id !== event.seasonId) {
    const rosterIds = updated.players.map(({ clubPlayerId }) => clubPlayerId).filter(Boolean);
    saveSeason(season.memberIds.length === 0 ? addMembers(season, rosterIds) : season);
  }
  syncSessionIds(eventId);
  if (!event.practice) useSettings.change({ lastEventSettings: settingsOf(values) });
  return updated;
});
