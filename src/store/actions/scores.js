import { displayName } from '../../domain/event/players.js';
import { roundOf } from '../../domain/event/rounds.js';
import { cardOf } from '../../domain/event/tables.js';
import * as entry from '../../domain/scoring/entry.js';
import { formatPoints, signed } from '../../domain/text.js';
import { changeEvent } from '../changeEvent';
import { currentEvent } from '../events';

function savedLabel(eventId, number, table) {
  const scored = cardOf(roundOf(currentEvent(eventId), number), table);
  return `Table ${table} ${scored ? 'changed' : 'saved'}`;
}

const nameIn = (eventId, playerId) => displayName(currentEvent(eventId), playerId);

export const saveTableTotals = (eventId, { round, table, scores }, onCommit) =>
  changeEvent(eventId, {
    onCommit,
    name: 'saveTotals',
    label: savedLabel(eventId, round, table),
    apply: (event) => entry.saveTotals(event, round, table, scores),
  });

export const saveTableHands = (eventId, { round, table, hands, label }) =>
  changeEvent(eventId, {
    name: 'saveHands',
    label,
    apply: (event) => entry.saveHands(event, round, table, hands),
  });

export const savePlayerScore = (eventId, round, score) =>
  changeEvent(eventId, {
    name: 'savePlayerScore',
    label: `${nameIn(eventId, score.playerId)}: ${formatPoints(score.points)} saved`,
    apply: (event) => entry.savePlayerScore(event, round, score),
  });

export const clearCard = (eventId, { round, table }) =>
  changeEvent(eventId, {
    name: 'clearCard',
    label: `Table ${table} cleared`,
    apply: (event) => entry.putCard(event, round, table, null),
  });

/** `card` is one that History kept. */
export const bringBackCard = (eventId, round, card) =>
  changeEvent(eventId, {
    name: 'bringBackCard',
    label: `Table ${card.table}’s earlier scores brought back`,
    apply: (event) => entry.putCard(event, round, card.table, card),
  });

export const addAdjustment = (eventId, round, adjustment) =>
  changeEvent(eventId, {
    name: 'addAdjustment',
    label: `${nameIn(eventId, adjustment.playerId)} ${signed(adjustment.points)}: ${adjustment.reason}`,
    apply: (event) => entry.addAdjustment(event, round, adjustment),
  });

export const removeAdjustment = (eventId, round, adjustment) =>
  changeEvent(eventId, {
    name: 'removeAdjustment',
    label: `${nameIn(eventId, adjustment.playerId)}’s ${signed(adjustment.points)} removed`,
    apply: (event) => entry.removeAdjustment(event, round, adjustment),
  });
