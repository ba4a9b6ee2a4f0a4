// Backup files, out and in.
import { create } from 'zustand';
import { dayOf, isoInstant } from '../../domain/dates.js';
import { NOT_A_BACKUP, readBackup, writeBackup } from '../../domain/files/backup.js';
import { fileName } from '../../domain/files/fileName.js';
import { backupContents } from '../../domain/files/restore.js';
import { requireBytesWithin } from '../../domain/files/size.js';
import { LIMITS } from '../../domain/limits.js';
import { Refusal } from '../../domain/refusal.js';
import { countOf, listOf } from '../../domain/text.js';
import { pickFile, saveFile } from '../../service/files';
import { findSeason, useClub } from '../club';
import { currentEvent, loadReadableEvents, openEvent, openEvents } from '../events';
import { summaryFor, useLibrary } from '../library';
import { clearNotice, notify } from '../notices';
import { useSaving } from '../saving';
import { useSettings } from '../settings';
import { bringIn } from './library';
import { notifyOnceSaved, reported } from './reported';

/** The `contents` of the backup that the Restore screen is showing. */
export const useStagedBackup = create(() => ({ contents: null }));

const textOf = (events, seasons) =>
  writeBackup(backupContents(events, seasons, useClub.getState().clubPlayers));

async function saveBackup(subject, text) {
  const now = Date.now();
  const name = fileName([subject, 'backup', dayOf(now)], 'json');
  await saveFile(name, text, 'application/json');
  if (useSaving.getState().leading) useSettings.change({ lastBackupAt: isoInstant(now) });
  notify(`Backup file made: ${name}`);
  return true;
}

export const eventBackupText = async (eventId) => textOf([await openEvent(eventId)], []);

export const backUpEvent = reported(async (eventId) => {
  const text = await eventBackupText(eventId);
  return saveBackup(summaryFor(eventId).name, text);
});

export const backUpSeason = reported(async (seasonId) => {
  const season = findSeason(seasonId);
  const sessions = await openEvents(season.sessionIds.filter(summaryFor));
  return saveBackup(season.name, textOf(sessions, [season]));
});

/** An event that can't be read is named and left out, since that is when the rest most need saving. */
export const backUpEverything = reported(async () => {
  const summaries = Object.values(useLibrary.getState().summaries);
  const events = await loadReadableEvents();
  const unread = summaries.filter(({ id }) => !currentEvent(id)).map(({ name }) => `“${name}”`);
  await saveBackup('Windrose', writeBackup({ ...useClub.getState(), events }));
  if (unread.length === 0) return true;
  throw new Refusal(`The backup was made without ${listOf(unread, 3)}, which couldn’t be read.`);
});

/** Reads a backup's text for the Restore screen, and resolves to true when that should open. */
export const stageRestore = reported((text) => {
  const contents = readBackup(text);
  if (Object.values(contents).every((items) => items.length === 0)) {
    throw new Refusal('This backup is empty.');
  }
  clearNotice();
  useStagedBackup.setState({ contents });
  return true;
});

export const pickBackupFile = reported(async () => {
  const picked = await pickFile();
  if (!picked) return false;
  requireBytesWithin(picked.file.size, LIMITS.backupBytes, 'backup');
  // iOS refuses to read a picture or a PDF as text.
  const text = await picked.file.text().catch((cause) => {
    throw new Refusal(NOT_A_BACKUP, { cause });
  });
  return stageRestore(text);
});

/** Resolves to the events restored, or to null. */
export const restoreBackup = reported((contents, way) => {
  const events = bringIn(contents, way);
  const subject = events.length === 1 ? `“${events[0].name}”` : countOf(events.length, 'event');
  notifyOnceSaved(`${events.length === 0 ? 'Backup' : subject} restored`);
  return events;
});
