// Waits for the emulators, then makes the test logins.
import { setTimeout as pause } from 'node:timers/promises';
import { createAccount, PASSWORD } from './accounts.js';
import { FUNCTIONS_URL } from './emulators.js';

const LOGINS = {
  'free@example.com': 'unpaid',
  'subscribed@example.com': 'paid',
  'lapsed@example.com': 'lapsed',
};

// Once it has loaded, a callable answers a GET with "Bad Request".
const functionsAnswer = () =>
  fetch(`${FUNCTIONS_URL}/readEntitlement`).then(
    ({ status }) => status === 400,
    () => false,
  );

while (!(await functionsAnswer())) await pause(1000);

for (const [email, standing] of Object.entries(LOGINS)) await createAccount(email, standing);

console.log(`Test logins: ${Object.keys(LOGINS).join(', ')}. Password: ${PASSWORD}`);
