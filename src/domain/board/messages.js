import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { countOf, lengthOf, tidy } from '../text.js';

const MAX_RECENT_MESSAGES = 6;

export function getMessageError(input) {
  const excessLength = lengthOf(tidy(input)) - LIMITS.messageLength;
  if (excessLength > 0)
    return `That is ${countOf(excessLength, 'character')} over the limit of ${LIMITS.messageLength}.`;
  return tidy(input) ? null : 'Type a message first.';
}

export function postMessage(event, input) {
  if (getMessageError(input)) throw new Refusal(getMessageError(input));
  const message = tidy(input);
  const earlier = event.recentMessages.filter((other) => other !== message);
  return { ...event, message, recentMessages: [message, ...earlier].slice(0, MAX_RECENT_MESSAGES) };
}
