import { test as base, expect } from '@playwright/test';
import { deviceRecords } from '../../../dev/samples/deviceRecords.js';

const isOutside = ({ hostname }) => !['127.0.0.1', 'localhost', ''].includes(hostname);

/** Shuts a browser context off from every host but loopback. */
export const keepToLoopback = (context) => context.route(isOutside, (route) => route.abort());

/** Every test fails on an uncaught error or console error, but for those matching `expectedErrors`. */
export const test = base.extend({
  expectedErrors: [null, { option: true }],
  context: async ({ context, expectedErrors }, provide) => {
    const errors = [];
    context.on('weberror', (failure) => errors.push(failure.error().stack));
    context.on('console', (line) => line.type() === 'error' && errors.push(line.text()));
    await keepToLoopback(context);
    await provide(context);
    expect(errors.filter((text) => !expectedErrors?.test(text))).toEqual([]);
  },
});

export { expect };

function putRows(rows) {
  const opening = indexedDB.open('windrose');
  opening.onupgradeneeded = () => opening.result.createObjectStore('records');
  return new Promise((resolve) => {
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('records', 'readwrite');
      rows.forEach(([key, text]) => transaction.objectStore('records').put(text, key));
      transaction.oncomplete = () => resolve(opening.result.close());
    };
  });
}

/** Puts `{ events, seasons, clubPlayers, settings }` on the device before the app first opens. */
export async function seedDevice(page, contents) {
  await page.route('**/seeding', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto('/seeding');
  await page.evaluate(putRows, await deviceRecords(contents));
}

/** Opens the app at one of its own paths, such as "/settings". */
export async function visit(page, path = '/') {
  await page.goto(path === '/' ? path : `/?${path}`);
  await page.getByRole('main').waitFor({ timeout: 90_000 });
}

export async function openEvent(page, event, screen = '') {
  await seedDevice(page, { events: [event] });
  await visit(page, `/events/${event.id}${screen && `/${screen}`}`);
}

// Covered screens stay in the page, hidden, so lookups keep to what is in view.
const named = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const button = named('button');
export const option = named('radio');
export const checkbox = named('checkbox');
export const field = named('textbox');
export const heading = named('heading');

export const text = (scope, words) => scope.getByText(words).filter({ visible: true });

export const sheet = (page) => page.getByRole('dialog');

/** Goes to one of the open event's sections, by the side rail or by way of the overview. */
export async function goToSection(page, label) {
  const rail = page.getByRole('navigation');
  if (await rail.isVisible()) return button(rail, label).click();
  while (!/events\/[^/]+$/.test(page.url())) {
    const from = page.url();
    await button(page, 'Back').click();
    await page.waitForURL((url) => url.href !== from);
  }
  if (label !== 'Overview') await button(page, label).click();
}
