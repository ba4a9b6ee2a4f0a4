// The backup file: `{ format, version, events, seasons, clubPlayers }` as JSON.
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { checkedContents } from './contents.js';
import { damaged } from './damage.js';
import { FORMAT_VERSION, migrate } from './migrations.js';
import { requireTextWithin } from './size.js';

const FORMAT = 'windrose-backup';
const OPENING = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${FORMAT}"`);

export const NOT_A_BACKUP = 'Not a backup file';

function parsed(text) {
  try {
    // Trimming also takes off the byte order mark that Notepad adds.
    return JSON.parse(text.trim());
  } catch {
    if (OPENING.test(text)) throw damaged('Part of the file is missing or has been changed.');
    throw new Refusal(NOT_A_BACKUP);
  }
}

/** `{ events, seasons, clubPlayers }`, migrated and checked. Throws what the director is told. */
export function readBackup(text) {
  requireTextWithin(text, LIMITS.backupBytes, 'backup');
  const file = parsed(text);
  if (file?.format !== FORMAT) throw new Refusal(NOT_A_BACKUP);
  if (!Number.isInteger(file.version) || file.version < 1) throw damaged('It has no version.');
  if (file.version > FORMAT_VERSION) {
    throw new Refusal(
      'This backup is from a newer version of Windrose. Update the app to open it.',
    );
  }
  return checkedContents(migrate(file, file.version));
}

/** Applies the reader's own checks, so that no backup is written that couldn't be restored. */
export function writeBackup(contents) {
  const file = { format: FORMAT, version: FORMAT_VERSION, ...checkedContents(contents) };
  const text = JSON.stringify(file);
  requireTextWithin(text, LIMITS.backupBytes, 'backup');
  return text;
}
