// Sends documents to the printer, or with `asPdf` to a PDF. Each action reports its own failure.
import { dayOf } from '../../domain/dates.js';
import { activePlayers } from '../../domain/event/players.js';
import { markSlipsPrinted, getSlipPlayers } from '../../domain/event/slips.js';
import { Refusal } from '../../domain/refusal.js';
import { FEWEST_PLAYERS } from '../../domain/seating/layout.js';
import { CATALOGUE } from '../../print/catalogue.js';
import { pressFor } from '../../service/printing/press';
import { sendAsPdf, sendToPrinter } from '../../service/printing/printer';
import { changeEvent } from '../changeEvent';
import { openEvent } from '../events';
import { getLiveLink } from '../live/links';
import { notify, notifyFailure } from '../notices';
import { requireLeading } from '../saving';
import { useSettings } from '../settings';
import { ensurePlanned } from './seating';

export const selectPrintSettings = ({ paper, largePrint, clubName, directorName }) => ({
  paper,
  largePrint,
  clubName,
  directorName,
});

async function sendDocument(kind, subject, { asPdf, ...options } = {}) {
  const layOut = await pressFor(kind);
  const printout = layOut(subject, { ...selectPrintSettings(useSettings.getState()), ...options });
  return asPdf ? sendAsPdf(printout) : sendToPrinter(printout);
}

const canBeSeated = (event) => activePlayers(event).length >= FEWEST_PLAYERS;

/** Resolves to the event, planned if this document shows seats, or to null if planning failed. */
export async function prepareEventForPrint(eventId, kind) {
  const event = await openEvent(eventId);
  return CATALOGUE[kind].showsSeats && canBeSeated(event) ? ensurePlanned(eventId) : event;
}

function getSlipPlayerIds(event, kind, { players }) {
  const hasSlips = (kind === 'playerSlips' || kind === 'eventKit') && canBeSeated(event);
  return hasSlips && event.state !== 'finished'
    ? getSlipPlayers(event, players).map(({ id }) => id)
    : [];
}

// Undo can't take paper back. But only iOS says when printing was cancelled, so the notice can.
async function recordSlips(printed, playerIds) {
  const savePrintedSlips = ({ printedSlips }, label) =>
    changeEvent(printed.id, {
      name: 'printSlips',
      label,
      quiet: true,
      undoable: false,
      apply: (event) => ({ ...event, printedSlips }),
    });
  if (await savePrintedSlips(markSlipsPrinted(printed, playerIds), 'Player slips printed')) {
    const action = {
      label: 'They didn’t print',
      run: () => savePrintedSlips(printed, 'Player slips not printed after all'),
    };
    notify('Seats now stay as the slips show them', { action });
  }
}

export async function printDocument(eventId, kind, options = {}) {
  try {
    const event = await prepareEventForPrint(eventId, kind);
    if (!event) return;
    const live = getLiveLink(eventId);
    const reason = CATALOGUE[kind].lockedBecause?.(event, live);
    if (reason) throw new Refusal(reason);
    const slipPlayerIds = getSlipPlayerIds(event, kind, options);
    // A window that couldn't record the slips mustn't print them.
    if (slipPlayerIds.length > 0) requireLeading();
    const sent = await sendDocument(kind, event, { ...options, live });
    if (sent && slipPlayerIds.length > 0) await recordSlips(event, slipPlayerIds);
  } catch (error) {
    notifyFailure(error);
  }
}

const SEASON_KINDS = { standings: 'seasonStandings', certificates: 'seasonCertificates' };

export const printSeason = (season, events, clubPlayers, what) =>
  sendDocument(SEASON_KINDS[what], { season, events, clubPlayers }).catch(notifyFailure);

export const printLadder = (rows) =>
  sendDocument('ladder', { rows, date: dayOf(Date.now()) }).catch(notifyFailure);
