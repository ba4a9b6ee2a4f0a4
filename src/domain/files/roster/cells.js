// Finding the name in a cell or line, among the numbering and contact details that come with it.
import { tidy } from '../../text.js';

// Anything longer is no name, and is shown as it stands for the director to mend.
const LONGEST_CLEANED = 300;

const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const BULLET = /^(?:(?:[•◦▪■●○·‣☐☑✓✔>\uF0A7\uF0B7]|[-–—*] |\[[ x]?\]) ?)+/i;
const NUMBERING = /^(?:[#(]?\d{1,4}(?:\.?\)|[.:]| ?[-–—] )|#\d{1,4} |\d{1,3} (?=\p{Lu})) ?/u;
const EMAIL = /[<([]?[^\s<>()[\],;@]+@[^\s<>()[\],;@]+\.[^\s<>()[\],;@]+[>)\]]?/g;
const PHONE = /\(?\+?\(?(?:\d[-. ()]{0,2}){6,14}\d\)?(?=$|[\s,;])/g;
const LOOSE_ENDS = /^(?:[\s,;:|]|[-–—] )+|(?:[\s,;:|]| [-–—])+$/g;
const SUFFIX = /^(?:jr|sr|ii|iii|iv|esq|m\.?d|ph\.?d|dds|rn|cpa)\.?$/i;
const PARTICLE = /^(?:van|von|de|del|della|di|da|dos|du|la|le|st\.?|san|mac|mc|ben|al|el) /i;

export const tidyCell = (text) => tidy(text.replace(INVISIBLE, '').replace(/\p{Cc}/gu, ' '));

export const hasLetter = (text) => /\p{L}/u.test(text);

export const isSuffix = (text) => SUFFIX.test(text);

export const isOneWord = (text) => !text.includes(' ');

export const isCode = (text) => /^#?[A-Za-z]{0,4}-?\d{1,9}$/.test(text);

/** "2) Mei Tanaka <mei@example.com>" → "Mei Tanaka" */
export function bareName(cell) {
  if (cell.length > LONGEST_CLEANED) return cell;
  const rest = cell
    .replace(BULLET, '')
    .replace(EMAIL, ' ')
    .replace(PHONE, ' ')
    .replace(NUMBERING, '');
  return tidy(rest)
    .replace(LOOSE_ENDS, '')
    .replace(/^["“']([^"“”]*)["”']$/, '$1')
    .trim();
}

export const commaParts = (text) =>
  text
    .split(',')
    .map((part) => bareName(part.trim()))
    .filter(Boolean);

/** "Adler, Ruth" → "Ruth Adler". Anything less sure, such as two whole names, stays as it is. */
export function givenNameFirst(name) {
  if (!name.includes(',') || name.length > LONGEST_CLEANED) return name;
  const parts = commaParts(name);
  const [surname, given, ...more] = parts.filter((part) => !isSuffix(part));
  if (!given || more.length > 0) return name;
  const isRemark = /^\p{Ll}/u.test(given) && /\p{Lu}/u.test(surname);
  const twoPeople =
    !isOneWord(surname) && !PARTICLE.test(surname) && /\S\S+ \p{L}\p{L}/u.test(given);
  if (isRemark || twoPeople) return name;
  return [`${given} ${surname}`, ...parts.filter(isSuffix)].join(', ');
}

/** Whether a name may really be several people, or a person and a remark. */
export const looksLikeSeveral = (name) =>
  / (?:&|and|\+|\/) |;/.test(name) || commaParts(name).filter((part) => !isSuffix(part)).length > 1;

const NOT_A_PERSON = [
  /:$|^(?:#|\/\/) ?\D/,
  /^(?:from|to|cc|sent|subject|date|notes?|source):/i,
  /^(?:hi|hello|dear) .*[,!]$|^(?:hi|hello) (?:all|everyone)|^(?:thanks|thank you|regards|sent from)\b/i,
  /^(?:(?:grand |sub)?totals?\b|count\b:? ?\d*$|page \d|table \d+$|\(?\d+ (?:players|people|names|rows|records))/i,
  /\b(?:sign[- ]?ups?|roster|tournament|registrations?|(?:wait|waiting|player|guest) ?list|exported|generated)\b/i,
  /\S \S+ (?:19|20)\d\d$|\b\d{1,4}[/-]\d\d?[/-]\d{2,4}\b/,
];

/** Titles, greetings, totals and the like, which come along when a list is copied. */
export const isAside = (text) =>
  !hasLetter(text) || NOT_A_PERSON.some((pattern) => pattern.test(text.slice(0, LONGEST_CLEANED)));
