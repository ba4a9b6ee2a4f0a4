/** A change that the rules don't allow. Its message is written for the director and shown as is. */
export class Refusal extends Error {
  name = 'Refusal';
}
