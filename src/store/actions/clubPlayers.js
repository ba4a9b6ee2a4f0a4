import { v4 as newId } from 'uuid';
import { hasAnyScore, withPlayer } from '../../domain/changes/lineup.js';
import { renamePlayer } from '../../domain/changes/roster.js';
import { normalizePlayerFields, playerOf } from '../../domain/event/players.js';
import { Refusal } from '../../domain/refusal.js';
import {
  hasClubPlayer,
  matchClubPlayers,
  mergeMembers,
  registerClubPlayers,
  relinkPlayers,
} from '../../domain/season/clubPlayers.js';
import { addMembers } from '../../domain/season/sessions.js';
import { countOf, listOf, tidy } from '../../domain/text.js';
import { changeEvent } from '../changeEvent';
import { findSeason, saveSeason, useClub } from '../club';
import { currentEvent, loadReadableEvents, openEvent } from '../events';
import { ask, confirm } from '../notices';
import { notifyOnceSaved, reported } from './reported';

const MAX_NAMES_LISTED = 30;

const findClubPlayer = (id) => useClub.getState().clubPlayers.find((player) => player.id === id);

export function saveNewClubPlayers(players) {
  const { clubPlayers } = useClub.getState();
  const updated = registerClubPlayers(clubPlayers, players);
  if (updated !== clubPlayers) useClub.change({ clubPlayers: updated });
}

function confirmNameMatches(names) {
  const isSingle = names.length === 1;
  return ask({
    title: isSingle
      ? `Is this the ${names[0]} who has played before?`
      : 'Have these people played before?',
    text: 'The same person keeps one record across seasons and the ladder.',
    lines: isSingle ? [] : [listOf(names, MAX_NAMES_LISTED)],
    choices: [
      { label: isSingle ? 'Yes, the same person' : 'Yes, the same people', value: true },
      { label: isSingle ? 'No, someone else' : 'No, they only share names', value: false },
    ],
  });
}

/** Returns `entries` with a `clubPlayerId` each, or null if the name-match dialog is cancelled. */
export async function linkEntries(event, entries) {
  if (event.practice) return entries;
  const matches = matchClubPlayers(useClub.getState().clubPlayers, event, entries);
  const uncertain = matches.filter(({ match, isCertain }) => match && !isCertain);
  const acceptsNames =
    uncertain.length > 0 && (await confirmNameMatches(uncertain.map(({ match }) => match.name)));
  if (acceptsNames === null) return null;
  return matches.map(({ entry, match, isCertain }) => {
    const linked = isCertain || acceptsNames ? match : null;
    const { name, clubId } = normalizePlayerFields(entry);
    return {
      ...entry,
      name,
      clubId: clubId || linked?.clubId || null,
      clubPlayerId: linked?.id ?? newId(),
    };
  });
}

/** Links roster entries that have no `clubPlayerId`. Returns the event, or null if cancelled. */
export async function ensureRosterLinked(eventId) {
  const event = await openEvent(eventId);
  const unlinked = event.players.filter(({ clubPlayerId }) => !clubPlayerId);
  if (unlinked.length === 0) return event;
  const linked = await linkEntries(event, unlinked);
  if (!linked) return null;
  const clubPlayerIds = new Map(linked.map(({ id, clubPlayerId }) => [id, clubPlayerId]));
  const linkPlayer = (player) => ({
    ...player,
    clubPlayerId: clubPlayerIds.get(player.id) ?? player.clubPlayerId,
  });
  return changeEvent(eventId, {
    name: 'linkPlayers',
    undoable: false,
    apply: (state) => ({ ...state, players: state.players.map(linkPlayer) }),
  });
}

/** `onEventChanged` listener. The draft roster of `initialSessionId` also defines the members. */
export function syncClubPlayers({ before, after }) {
  if (before.players === after.players) return;
  saveNewClubPlayers(after.players);
  const season = findSeason(after.seasonId);
  if (season?.initialSessionId !== after.id || after.state !== 'draft') return;
  const getIdsMissingFrom = (source, target) =>
    source.players
      .filter(({ id, clubPlayerId }) => clubPlayerId && !playerOf(target, id))
      .map(({ clubPlayerId }) => clubPlayerId);
  const addedIds = getIdsMissingFrom(after, before);
  const removedIds = getIdsMissingFrom(before, after);
  if (addedIds.length + removedIds.length === 0) return;
  const memberIds = season.memberIds.filter((id) => !removedIds.includes(id));
  saveSeason(addMembers({ ...season, memberIds }, addedIds));
}

async function loadEventsWithPlayer(clubPlayerId) {
  const events = await loadReadableEvents();
  return events.filter((event) => hasClubPlayer(event, clubPlayerId));
}

// Replaces the club player `sourceId` with `target` in the club list and in `events`.
async function replaceClubPlayer(sourceId, target, events) {
  const otherPlayers = useClub
    .getState()
    .clubPlayers.filter(({ id }) => id !== sourceId && id !== target.id);
  useClub.change({ clubPlayers: [...otherPlayers, target] });
  const change = {
    name: 'relinkPlayer',
    undoable: false,
    apply: (event) => relinkPlayers(event, sourceId, target),
  };
  await Promise.all(events.map(({ id }) => changeEvent(id, change)));
}

export const renameClubPlayer = reported(async (id, fields) => {
  const renamed = { id, ...normalizePlayerFields(fields) };
  await replaceClubPlayer(id, renamed, await loadEventsWithPlayer(id));
  notifyOnceSaved(`${renamed.name} saved everywhere`);
  return true;
});

/** Edits a roster entry. If the club player is in other events, asks whether it is the same person. */
export const editPlayer = reported(async (eventId, playerId, fields) => {
  const player = playerOf(currentEvent(eventId), playerId);
  const name = tidy(fields.name);
  const events = player.clubPlayerId ? await loadEventsWithPlayer(player.clubPlayerId) : [];
  const isShared = events.length > 1;
  const isSamePerson =
    !isShared ||
    name === player.name ||
    (await ask({
      title: `Change ${player.name} to ${name}?`,
      text: `${player.name} is in ${countOf(events.length - 1, 'other event')} too.`,
      choices: [
        { label: 'Rename everywhere', value: true },
        { label: 'This is a different person', value: false },
      ],
    }));
  if (isSamePerson === null) return null;
  if (isShared && isSamePerson) return renameClubPlayer(player.clubPlayerId, fields);

  const clubPlayerId = isSamePerson ? player.clubPlayerId : newId();
  const copyToClubPlayer = () => {
    const edited = playerOf(currentEvent(eventId), playerId);
    if (!isSamePerson || !clubPlayerId) return;
    replaceClubPlayer(
      clubPlayerId,
      { id: clubPlayerId, name: edited.name, clubId: edited.clubId },
      [],
    );
  };
  const updated = await changeEvent(eventId, {
    name: 'editPlayer',
    label: `${name} saved`,
    apply: (event) => withPlayer(renamePlayer(event, playerId, fields), playerId, { clubPlayerId }),
    onUndo: copyToClubPlayer,
  });
  if (updated) copyToClubPlayer();
  return updated;
});

export const mergeClubPlayers = reported(async (sourceId, targetId) => {
  const [source, target] = [sourceId, targetId].map(findClubPlayer);
  const events = await loadEventsWithPlayer(sourceId);
  const hasScored = (event, clubPlayerId) =>
    event.players.some(
      (player) => player.clubPlayerId === clubPlayerId && hasAnyScore(event, player.id),
    );
  const conflict = events.find((event) => hasScored(event, sourceId) && hasScored(event, targetId));
  if (conflict)
    throw new Refusal(`Both have scores in “${conflict.name}”, so they can’t be one person.`);
  const confirmed = await confirm({
    title: `Merge ${source.name} into ${target.name}?`,
    text: `${source.name}’s ${countOf(events.length, 'event')} will count for ${target.name}. This can’t be undone.`,
    confirmLabel: 'Merge',
  });
  if (!confirmed) return false;
  useClub.change({
    seasons: useClub.getState().seasons.map((season) => mergeMembers(season, sourceId, targetId)),
  });
  await replaceClubPlayer(sourceId, { ...target, clubId: target.clubId ?? source.clubId }, events);
  notifyOnceSaved(`Merged into ${target.name}`);
  return true;
});

export const deleteClubPlayer = reported(async (id) => {
  const { name } = findClubPlayer(id);
  const [event] = await loadEventsWithPlayer(id);
  const usage = event ?? useClub.getState().seasons.find(({ memberIds }) => memberIds.includes(id));
  if (usage) throw new Refusal(`${name} is in “${usage.name}”, so can’t be removed.`);
  useClub.change({
    clubPlayers: useClub.getState().clubPlayers.filter((player) => player.id !== id),
  });
  notifyOnceSaved(`${name} removed`);
  return true;
});
