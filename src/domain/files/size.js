import { Refusal } from '../refusal.js';

const KB = 1024;
const MB = KB * KB;

export const formatBytes = (bytes) =>
  bytes < 1000 * KB ? `${Math.ceil(bytes / KB)} KB` : `${Number((bytes / MB).toFixed(1))} MB`;

/** `kind` names the file in the refusal, such as "roster". */
export function requireBytesWithin(bytes, most, kind) {
  if (bytes > most)
    throw new Refusal(`That is too large. A ${kind} can be up to ${formatBytes(most)}.`);
}

// A unit of text takes one to three bytes of UTF-8, so most texts are settled without encoding.
export function requireTextWithin(text, most, kind) {
  const inDoubt = text.length <= most && text.length * 3 > most;
  requireBytesWithin(inDoubt ? new TextEncoder().encode(text).length : text.length, most, kind);
}
