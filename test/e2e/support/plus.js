// Steps for browser tests that use the Firebase emulators.
import { freshAccount } from '../../support/accounts.js';
import { field, keepToLoopback, seedDevice, sheet, text, visit } from './app.js';
import { clickButton, openTab } from './steps.js';

/** Refused and offline requests are logged by the browser itself. */
export const NETWORK_ERRORS = /Failed to load resource|Could not reach Cloud Firestore/;

export async function signInAs(page, { email, password }) {
  await openTab(page, 'Plus');
  await clickButton(page, 'Sign in');
  await field(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await clickButton(sheet(page), 'Sign in');
  await text(page, `Signed in as ${email}`).waitFor({ timeout: 60_000 });
}

/** Seeds `contents`, opens the app and signs in to a new paid account, which is returned. */
export async function openAsSubscriber(page, contents) {
  const account = await freshAccount('paid');
  await seedDevice(page, contents);
  await visit(page);
  await signInAs(page, account);
  return account;
}

/** Returns the new link's `{ url, code }`. */
export async function enableLink(page, event) {
  await visit(page, `/events/${event.id}/live`);
  await clickButton(page, 'Switch on the live link');
  const url = await text(page, /^http/).textContent();
  const code = (await text(page, /^Event code/).textContent()).slice(-4);
  return { url, code };
}

/** A page in a separate browser context, with its own storage. */
export async function openOtherDevice(page, options) {
  const context = await page
    .context()
    .browser()
    .newContext({ viewport: { width: 390, height: 844 }, ...options });
  await keepToLoopback(context);
  page.on('close', () => context.close());
  return context.newPage();
}

export async function openPlayerPage(page, url, name) {
  const playerPage = await openOtherDevice(page);
  await playerPage.goto(url);
  await playerPage.getByRole('link', { name: 'Find my name' }).click();
  await clickButton(playerPage, new RegExp(name));
  return playerPage;
}

export async function submitTableScores(playerPage, code, points) {
  await playerPage.getByRole('link', { name: /table scores/ }).click();
  for (const [index, value] of points.entries())
    await field(playerPage, /^Points for/)
      .nth(index)
      .fill(String(value));
  await field(playerPage, 'Event code').fill(code);
  await clickButton(playerPage, 'Send to the director');
}
