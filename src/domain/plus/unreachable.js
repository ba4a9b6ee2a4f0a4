import { Refusal } from '../refusal.js';

/** The server gave no answer. That says nothing about the account, and trying again may work. */
export class Unreachable extends Refusal {
  constructor(options) {
    super('Windrose Plus can’t be reached. Check your connection and try again.', options);
  }
}
