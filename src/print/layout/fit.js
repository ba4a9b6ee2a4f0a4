// Sizes text to its box without a browser, so that pages can be counted before they are drawn and a
// long name wraps or shrinks but is never cut off.
import { html, mm } from './html.js';

export const LEADING = 1.18;

// In ems, for Figtree's heaviest weight, and generous for the scripts that it leaves to the system.
const WIDTHS = [
  [/[\u0300-\u036f\u200d\ufe0f]/, 0],
  [/[ \u00a0ijlI.,:;·'’!|]/, 0.3],
  [/[frt()[\]-]/, 0.43],
  [/[acksvxyzeEFJL]/, 0.58],
  [/[a-ln-v\u00df-\u00e5\u00e7-\u00ff]/, 0.61],
  [/[\dBPRSTZ+−×–]/, 0.66],
  [/[A-LN-VXY\u00c0-\u00c5\u00c7-\u00de]/, 0.8],
  [/[\u03ac-\u03ce\u0430-\u045f\u0590-\u06ff]/, 0.8],
  [/[ -\u02ff\u3000-\ud7af]/, 1.04],
];

const WIDEST = 1.35;

// A figure or an ordinary word shrinks to its box instead of breaking.
const LONGEST_UNBROKEN_EMS = 11;

const knownWidths = new Map();

function emsOf(text) {
  let ems = 0;
  for (const letter of text) {
    if (!knownWidths.has(letter)) {
      knownWidths.set(letter, WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? WIDEST);
    }
    ems += knownWidths.get(letter);
  }
  return ems;
}

function linesNeeded(words, measure) {
  let lines = 0;
  let used = Infinity;
  for (const word of words) {
    used += emsOf(' ') + word;
    if (used <= measure) continue;
    // A word longer than a line is broken, and each break can waste a letter's width.
    const broken = word > measure;
    lines += broken ? Math.ceil(word / Math.max(measure - WIDEST, 0.1)) : 1;
    used = broken ? measure : word;
  }
  return lines;
}

function getFittingSize(text, { width, height }, preferredSize) {
  const onOneLine = Math.min(preferredSize, width / emsOf(text), height / LEADING);
  if (onOneLine >= preferredSize * 0.88) return onOneLine;
  const words = text.split(' ').map(emsOf);
  const longest = Math.min(Math.max(...words), LONGEST_UNBROKEN_EMS);
  for (
    let size = Math.min(preferredSize, width / (longest + 0.01));
    size > onOneLine;
    size *= 0.96
  ) {
    if (linesNeeded(words, width / size) * size * LEADING <= height) return size;
  }
  return onOneLine;
}

/**
 * `text` at `size`, or as much smaller as it takes to fit the box, `{ width, height }`.
 * `marked` is the same text with its own emphasis.
 */
export function fit(text, box, size, { look, marked = text } = {}) {
  const style = `font-size:${mm(getFittingSize(String(text), box, size))}`;
  return html`<p class="${look}" style="${style}"><bdi>${marked}</bdi></p>`;
}

/** A name over a quieter line, or alone when there is none. */
export function fitWithNote(text, note, { width, height }, size) {
  if (!note) return fit(text, { width, height }, size);
  return html`${[
    fit(text, { width, height: height * 0.64 }, size),
    fit(note, { width, height: height * 0.36 }, size * 0.78, { look: 'light' }),
  ]}`;
}
