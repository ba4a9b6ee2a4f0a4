import { screen } from '@testing-library/react-native';
import { playedEvent } from '../../dev/samples/playedEvent.js';
import { openApp, tap } from '../support/phoneApp';

test('an event on the device opens from the home list', async () => {
  await openApp({ events: [await playedEvent({ players: 8, closed: 1 })] });
  await tap(/Spring Charity Classic/);
  expect(await screen.findByRole('heading', { name: 'Spring Charity Classic' })).toBeVisible();
});
