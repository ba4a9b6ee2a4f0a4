// Checks a round's seats, cards and adjustments against the roster and the rules of scoring.
import { SEATS } from '../event/tables.js';
import { LIMITS } from '../limits.js';
import { scoreProblem } from '../scoring/checks.js';
import { adjustmentErrors } from '../scoring/entry.js';
import { handProblem } from '../scoring/hand.js';
import { damaged, hasRepeats, isRecord, requireAtMost } from './damage.js';
import { isInstant } from './schema.js';

const isFlag = (value) => typeof value === 'boolean';

const isTable = (table) => Number.isInteger(table) && table >= 1 && table <= LIMITS.players;

const isRecordList = (items) => Array.isArray(items) && items.every(isRecord);

function checkedSeats(given, roster, where) {
  const seats = given.map(({ table = null, seat = null, playerId, sitOut = false }) => {
    const placed = sitOut
      ? table === null && seat === null
      : isTable(table) && SEATS.includes(seat);
    if (!placed || !isFlag(sitOut)) throw damaged(`${where} has a seat that doesn’t exist.`);
    return { table, seat, playerId, sitOut };
  });
  // An empty chair has no entry.
  const taken = seats.filter(({ playerId }) => playerId !== null);
  const seated = taken.map(({ playerId }) => playerId);
  const chairs = taken.filter(({ sitOut }) => !sitOut).map(({ table, seat }) => table + seat);
  if (!seated.every((id) => roster.has(id))) throw damaged(`${where} seats an unknown player.`);
  if (hasRepeats(seated)) throw damaged(`${where} seats a player twice.`);
  if (hasRepeats(chairs)) throw damaged(`${where} has two players in one seat.`);
  return taken;
}

function checkedScores(given, playerIds, where) {
  const scores = given.map(({ playerId, points, mahjonggs = 0 }) => ({
    playerId,
    points,
    mahjonggs,
  }));
  const scored = scores.map(({ playerId }) => playerId);
  if (scored.length !== playerIds.length || !playerIds.every((id) => scored.includes(id))) {
    throw damaged(`${where} has scores that don’t match its players.`);
  }
  if (scores.some(({ points }) => points !== null && !Number.isInteger(points))) {
    throw damaged(`${where} has a score that isn’t a whole number.`);
  }
  const problem = scores.map(scoreProblem).find(Boolean);
  if (problem) throw damaged(`${where} has an impossible score. ${problem}`);
  return scores;
}

function checkedHand(given, playerIds, where) {
  const hand = {
    type: given.type,
    winnerId: given.winnerId ?? null,
    throwerId: given.throwerId ?? null,
    value: given.value ?? 0,
    exposures: given.exposures ?? 0,
    jokerless: given.jokerless ?? false,
    singlesAndPairs: given.singlesAndPairs ?? false,
    deadIds: given.deadIds ?? [],
  };
  const wellFormed =
    typeof hand.type === 'string' &&
    [hand.winnerId, hand.throwerId].every((id) => id === null || playerIds.includes(id)) &&
    [hand.value, hand.exposures].every(Number.isInteger) &&
    [hand.jokerless, hand.singlesAndPairs].every(isFlag) &&
    Array.isArray(hand.deadIds);
  if (wellFormed && !handProblem(hand, playerIds)) return hand;
  throw damaged(`${where} has a hand that can’t have been played.`);
}

function checkedResult({ scores, hands, playerIds }, where) {
  const lists = [scores, hands].filter((items) => items && items.length !== 0);
  if (lists.length !== 1 || !isRecordList(lists[0])) {
    throw damaged(`${where} must have either totals or hands.`);
  }
  if (lists[0] === scores) return { scores: checkedScores(scores, playerIds, where) };
  requireAtMost(hands.length, LIMITS.handsPerCard, 'hand', where);
  return { hands: hands.map((hand) => checkedHand(hand, playerIds, where)) };
}

function checkedCard(card, roster, where) {
  const { table, playerIds, source = 'director', approvedAt = null, partial = false } = card;
  const knownPlayers =
    Array.isArray(playerIds) &&
    playerIds.length > 0 &&
    playerIds.length <= SEATS.length &&
    playerIds.every((id) => roster.has(id));
  if (!knownPlayers) throw damaged(`${where} has a card for unknown players.`);
  const wellFormed =
    ['director', 'submitted'].includes(source) &&
    (approvedAt === null || isInstant(approvedAt)) &&
    isFlag(partial);
  if (!wellFormed) throw damaged(`${where} has a card that can’t be read.`);
  return { table, playerIds, source, approvedAt, partial, ...checkedResult(card, where) };
}

function checkedCards(round, seats, roster, where) {
  const tables = new Set(round.state === 'pending' ? [] : seats.map(({ table }) => table));
  const cards = round.cards.map((card) => {
    if (!isTable(card.table) || !tables.delete(card.table)) {
      throw damaged(`${where} has a card that belongs to no table.`);
    }
    return checkedCard(card, roster, `${where}, table ${card.table}`);
  });
  if (hasRepeats(cards.flatMap(({ playerIds }) => playerIds))) {
    throw damaged(`${where} scores a player twice.`);
  }
  return cards;
}

function checkedAdjustment({ playerId, points, reason }, roster, where) {
  const sound =
    roster.has(playerId) &&
    typeof reason === 'string' &&
    !Object.values(adjustmentErrors({ points, reason })).some(Boolean);
  if (!sound) throw damaged(`${where} has an adjustment that can’t be read.`);
  return { playerId, points, reason };
}

/** `roster` is the Set of the event's player ids, and `where` names the round for the director. */
export function checkedPlay(round, roster, where) {
  if (![round.seats, round.cards, round.adjustments].every(isRecordList)) {
    throw damaged(`${where} can’t be read.`);
  }
  const substituteIds = round.substitutes.flatMap(({ playerId, substituteId }) => [
    playerId,
    substituteId,
  ]);
  if (!substituteIds.every((id) => roster.has(id)))
    throw damaged(`${where} has an unknown substitute.`);
  const seats = checkedSeats(round.seats, roster, where);
  return {
    seats,
    cards: checkedCards(round, seats, roster, where),
    adjustments: round.adjustments.map((each) => checkedAdjustment(each, roster, where)),
  };
}
