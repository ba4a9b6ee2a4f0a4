import { screen } from '@testing-library/react-native';
import { playedEvent } from '../../dev/samples/playedEvent.js';
import { clockState } from '../../src/domain/clock/clock.js';
import { currentEvent } from '../../src/store/events.js';
import { goTo, openApp, tap, type } from '../support/phoneApp.js';
import { createScoredEvent } from '../support/scoredEvent.js';

const NAMES = ['Ann Lee', 'Bev Ray', 'Cy Fox', 'Di Orr'];

async function pressKeys(...keys) {
  for (const key of keys) await tap(key);
}

test('an event runs from first launch to its winner', async () => {
  await openApp();
  await tap('Create your first event');
  await type('Event name', 'Winter Open');
  await type('Rounds', '2');
  await tap('Create event');
  await tap('Add players');
  await type('Names, one on each line', NAMES.join('\n'));
  await tap('Add 4 players');
  for (const number of [1, 2]) {
    await pressKeys(`Seat round ${number}`, 'Back', 'Start the clock', 'Enter scores for table 1');
    for (const name of NAMES) await type(`Points for ${name}`, name === 'Cy Fox' ? '75' : '-25');
    await pressKeys('Save', `Close round ${number}`);
  }
  await pressKeys('Finish the event', 'Finish event', 'Back');
  expect(screen.getByText('Won by Cy Fox with 150')).toBeOnTheScreen();
});

test.each([
  [['3'], '3'],
  [[/change sign/], '25'],
  [[/change sign/, '2', '0'], '−20'],
  [['Delete'], '−2'],
  [['Blank'], ''],
])('on a saved −25, the keys %p give %p', async (keys, expected) => {
  const event = createScoredEvent([[{ Ann: -25, Bev: 25, Cy: 0 }]]);
  await openApp({ events: [event] });
  await goTo('ScoreEntry', { eventId: event.id });
  await pressKeys(...keys);
  expect(screen.getByLabelText('Points for Ann')).toHaveDisplayValue(expected);
});

test('Undo does not rewind the clock', async () => {
  const event = await playedEvent({ closed: 0, owed: [1] });
  await openApp({ events: [event] });
  await goTo('Roster', { eventId: event.id });
  await pressKeys(
    'Check in everyone',
    'Round clock',
    'Start clock',
    'Pause clock',
    'Close',
    'Undo last change',
  );
  expect(screen.getByText('0 of 16 checked in')).toBeOnTheScreen();
  expect(clockState(currentEvent(event.id).rounds[0])).toBe('paused');
});
