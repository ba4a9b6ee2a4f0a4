// Turns `{ events, seasons, clubPlayers }` from outside into documents that the app can trust.
import { createEvent, createPlayer, createRound } from '../event/create.js';
import { LIMITS } from '../limits.js';
import { createClubPlayer, createSeason } from '../season/create.js';
import { checkedPart, damaged, hasRepeats, requireAtMost } from './damage.js';
import { checkedPlay } from './play.js';
import { CLUB_PLAYER, CONTENTS, EVENT, PLAYER, ROUND, SEASON, usualRules } from './schema.js';

// An id is the one thing that can't be made up: other parts refer to it.
const withoutId = ({ id, ...defaults }) => defaults;

const nameOf = (part, otherwise) =>
  typeof part?.name === 'string' && part.name
    ? `“${part.name.slice(0, LIMITS.titleLength)}”`
    : otherwise;

const lengthOfList = (items) => (Array.isArray(items) ? items.length : 0);

function requireDistinct(items, field, fault) {
  if (hasRepeats(items.map((item) => item[field]))) throw damaged(fault);
  return items;
}

function checkedPlayers(given, where) {
  const defaults = withoutId(createPlayer());
  const players = given.map((player, index) => {
    const number = index + 1;
    return checkedPart(PLAYER, player, { ...defaults, number }, `${where}, player ${number}`);
  });
  requireDistinct(players, 'id', `${where} lists a player twice.`);
  return requireDistinct(players, 'number', `${where} gives two players the same number.`);
}

function checkedRounds({ rounds, roundCount }, roster, eventName) {
  if (rounds.length > roundCount) throw damaged(`${eventName} has more rounds than it says.`);
  return Array.from({ length: roundCount }, (_, index) => {
    const unplayed = createRound(index + 1);
    if (index >= rounds.length) return unplayed;
    const where = `${eventName}, round ${unplayed.number}`;
    // A played round whose lists have gone missing must not pass for one with no scores.
    const { state, seats, cards, ...always } = unplayed;
    const defaults = rounds[index]?.state === 'pending' ? unplayed : always;
    const round = checkedPart(ROUND, rounds[index], defaults, where);
    if (round.number !== unplayed.number) throw damaged(`${where} is out of order.`);
    return { ...round, ...checkedPlay(round, roster, where) };
  });
}

function checkedEvent(given, index) {
  const where = nameOf(given, `Event ${index + 1}`);
  requireAtMost(lengthOfList(given?.players), LIMITS.players, 'player', where);
  requireAtMost(lengthOfList(given?.rounds), LIMITS.rounds, 'round', where);
  const { date, players, rounds, ...defaults } = withoutId(
    createEvent({ rules: usualRules(given?.rules) }, { now: 0, seed: 1 }),
  );
  const event = checkedPart(EVENT, given, defaults, where);
  const checked = checkedPlayers(event.players, where);
  const roster = new Set(checked.map(({ id }) => id));
  if (!event.keepApart.flat().every((id) => roster.has(id))) {
    throw damaged(`${where} keeps an unknown player apart.`);
  }
  return { ...event, players: checked, rounds: checkedRounds(event, roster, where) };
}

function checkedSeason(given, index) {
  const where = nameOf(given, `Season ${index + 1}`);
  requireAtMost(lengthOfList(given?.sessionIds), LIMITS.sessions, 'session', where);
  const settings = { rules: usualRules(given?.settings?.rules) };
  return checkedPart(SEASON, given, withoutId(createSeason({ settings })), where);
}

/** Fills defaults and drops unknown fields. Throws a Refusal that says where the fault is. */
export function checkedContents(given) {
  const contents = checkedPart(CONTENTS, given, { seasons: [], clubPlayers: [] }, 'The file');
  const clubDefaults = withoutId(createClubPlayer());
  const checkedClubPlayer = (player, index) =>
    checkedPart(CLUB_PLAYER, player, clubDefaults, `Club player ${index + 1}`);
  const each = (items, check, noun) =>
    requireDistinct(items.map(check), 'id', `It lists ${noun} twice.`);
  return {
    events: each(contents.events, checkedEvent, 'an event'),
    seasons: each(contents.seasons, checkedSeason, 'a season'),
    clubPlayers: each(contents.clubPlayers, checkedClubPlayer, 'a club player'),
  };
}
