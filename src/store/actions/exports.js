import { dayOf } from '../../domain/dates.js';
import {
  formatLadderCsv,
  handsCsv,
  scoresCsv,
  seasonCsv,
  standingsCsv,
} from '../../domain/files/csv.js';
import { fileName } from '../../domain/files/fileName.js';
import { saveFile } from '../../service/files';
import { openEvent } from '../events';
import { notify } from '../notices';
import { reported } from './reported';

async function saveCsv(words, text) {
  const name = fileName(words, 'csv');
  await saveFile(name, text, 'text/csv');
  notify(`Spreadsheet made: ${name}`);
}

const eventExport = (subject, csvOf) =>
  reported(async (eventId) => {
    const event = await openEvent(eventId);
    await saveCsv([event.name, subject, event.date], csvOf(event));
  });

export const exportStandings = eventExport('standings', standingsCsv);

export const exportScores = eventExport('scores', scoresCsv);

export const exportHands = eventExport('hands', handsCsv);

export const exportSeasonStandings = reported((season, events, clubPlayers) =>
  saveCsv([season.name, 'standings'], seasonCsv(season, events, clubPlayers)),
);

export const exportLadder = reported((rows) =>
  saveCsv(['Club ladder', dayOf(Date.now())], formatLadderCsv(rows)),
);
