import { readFileSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { printAsync } from 'expo-print';
import { lockAsync, unlockAsync } from 'expo-screen-orientation';
import { shareAsync } from 'expo-sharing';
import { unzipSync, zipSync } from 'fflate';
import { draftEvent } from '../../dev/samples/draftEvent.js';
import { readBackup } from '../../src/domain/files/backup.js';
import { readWorkbook } from '../../src/domain/files/roster/workbook.js';
import { goTo, openApp, settle, tap } from '../support/phoneApp.js';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: async () => ({ uri: 'cache/print.pdf' }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 'landscape' },
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));

const EVENT = draftEvent();

async function openScreen(name, params) {
  await openApp({ events: [EVENT] });
  await goTo(name, { eventId: EVENT.id, ...params });
}

beforeEach(() => jest.clearAllMocks());

test('the seating chart is sent to expo-print at Letter size', async () => {
  await openScreen('Rounds');
  await tap('Print seating chart');
  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        html: expect.stringContaining('Ruth Adler'),
        width: 612,
        height: 792,
      }),
    ),
  );
});

test('a PDF is shared under the event’s name', async () => {
  await openScreen('PrintPreview', { kind: 'rulesSheet' });
  await screen.findByText('Page 1 of 1');
  await tap('Share PDF');
  expect(shareAsync.mock.lastCall[0]).toBe('cache/Spring Charity Classic - Rules sheet.pdf');
});

test('a backup file is passed to the share sheet', async () => {
  await openScreen('Export');
  await tap(/Back up this event/);
  expect(readBackup(await new File(shareAsync.mock.lastCall[0]).text()).events).toEqual([EVENT]);
});

test('a picked roster file is previewed', async () => {
  new File('roster.csv').write('Name\nJosé Núñez');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'roster.csv', uri: 'roster.csv' }] });
  await openScreen('AddPlayers');
  await tap('Open a file');
  expect(screen.getByText('José Núñez')).toBeOnTheScreen();
});

test('the wall board locks landscape until it is closed', async () => {
  await openScreen('Board');
  expect(lockAsync).toHaveBeenCalledWith('landscape');
  fireEvent(screen.getByRole('button', { name: /leave the board/ }), 'longPress');
  await settle();
  expect(unlockAsync).toHaveBeenCalledTimes(1);
});

test('the wall board keeps the screen awake', async () => {
  await openScreen('Board');
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('board');
});

test('Settings plays a test tone', async () => {
  await openScreen('Home', { screen: 'Settings' });
  await tap('Time');
  expect(createAudioPlayer.mock.results[0].value.play).toHaveBeenCalled();
});

test('a workbook with a sheet over 512 KB is read', async () => {
  const entries = unzipSync(readFileSync('test/fixtures/rosters/two-sheets.xlsx'));
  const sheetPath = 'xl/worksheets/sheet1.xml';
  entries[sheetPath] = new Uint8Array(
    Buffer.concat([entries[sheetPath], Buffer.alloc(600_000, ' ')]),
  );
  expect(await readWorkbook(zipSync(entries))).toHaveLength(2);
});
