// What the director should look at before a list of players is added.
import { cacheByIdentity } from '../../cache.js';
import { normalizePlayerFields } from '../../event/players.js';
import { PLAYER_RULES } from '../../event/settings.js';
import { fieldErrors } from '../../fieldErrors.js';
import { searchKey } from '../../text.js';
import { looksLikeSeveral } from './cells.js';

// What is left of an accent when a file is saved or opened with the wrong encoding.
const GARBLED = /\uFFFD|[ÃÂ][\u0080-\u00BF‘“‰š]|â€|\p{L}\?+\p{L}/u;

const REMARKS = {
  aside: 'This doesn’t look like a name.',
  same: 'Already on the roster.',
  onRoster: 'Someone with this name is already on the roster.',
  repeated: 'This name is in the list more than once.',
  clubId: 'Someone else has this club ID.',
  garbled: 'Some letters look garbled.',
  several: 'Is this one person’s name?',
};

const studied = cacheByIdentity(({ name, clubId, clubPlayerId = null }) => {
  const player = { ...normalizePlayerFields({ name, clubId }), clubPlayerId };
  const errors = fieldErrors(PLAYER_RULES, player);
  const invalid = Object.keys(errors).length > 0;
  const oddity =
    !invalid && ((GARBLED.test(name) && 'garbled') || (looksLikeSeveral(player.name) && 'several'));
  return { player, errors, invalid, oddity, key: searchKey(name) };
});

/** An earlier event's players as entries. Those already on this roster start out unticked. */
export function entriesFrom(players, event) {
  const present = new Set(event.players.map(({ clubPlayerId }) => clubPlayerId).filter(Boolean));
  return players.map(({ name, clubId, clubPlayerId }) => {
    const same = present.has(clubPlayerId);
    return { name, clubId, clubPlayerId, leftOut: same, same };
  });
}

/**
 * A row for each entry: `{ index, entry, ticked, player, errors, invalid, remark, repeat }`.
 * Errors must be mended; a remark only points something out. An entry's own `ticked`, if it has
 * one, is the director's choice.
 */
export function reviewEntries(entries, event) {
  const onRoster = new Set(event.players.map(({ name }) => searchKey(name)));
  const clubIds = new Set(event.players.map(({ clubId }) => clubId?.toLowerCase()));
  const listed = new Set();

  return entries.map((entry, index) => {
    const { player, errors, invalid, oddity, key } = studied(entry);
    const ticked = entry.ticked ?? !entry.leftOut;
    const clubId = player.clubId?.toLowerCase();
    const repeat = (onRoster.has(key) && 'onRoster') || (listed.has(key) && 'repeated');
    const kind =
      (entry.same && 'same') ||
      (entry.leftOut && !ticked && 'aside') ||
      repeat ||
      oddity ||
      (clubId && clubIds.has(clubId) && 'clubId');
    if (ticked) {
      listed.add(key);
      clubIds.add(clubId);
    }
    return {
      index,
      entry,
      ticked,
      player,
      errors,
      invalid,
      remark: REMARKS[kind] ?? null,
      repeat: Boolean(repeat),
    };
  });
}
