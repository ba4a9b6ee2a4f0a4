// Sends documents to the printer. Each action resolves to whether it did, and reports its own failure.
import { dayOf } from '../../domain/dates.js';
import { pressFor } from '../../service/printing/press';
import { sendAsPdf, sendToPrinter } from '../../service/printing/printer';
import { currentEvent } from '../events';
import { notifyFailure } from '../notices';
import { useSettings } from '../settings';

async function send(kind, subject, { asPdf, ...options } = {}) {
  try {
    const { paper, largePrint, clubName, directorName } = useSettings.getState();
    const layOut = await pressFor(kind);
    const printout = layOut(subject, { paper, largePrint, clubName, directorName, ...options });
    return await (asPdf ? sendAsPdf : sendToPrinter)(printout);
  } catch (error) {
    notifyFailure(error);
    return false;
  }
}

export const printDocument = (eventId, kind, options) => send(kind, currentEvent(eventId), options);

/** `what` is 'standings' or 'certificates'. */
export const printSeason = (season, events, clubPlayers, what) =>
  send(what === 'certificates' ? 'seasonCertificates' : 'seasonStandings', {
    season,
    events,
    clubPlayers,
  });

export const printLadder = (rows) => send('ladder', { rows, date: dayOf(Date.now()) });
