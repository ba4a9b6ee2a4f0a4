// A list typed or copied from an email: one player to a line, or several with commas between.
import {
  bareName,
  commaParts,
  givenNameFirst,
  isAside,
  isCode,
  isOneWord,
  isSuffix,
} from './cells.js';
import { isListHeading } from './headings.js';

const MOST_TITLE_LINES = 2;

/** An entry that is `leftOut` doesn't look like a person. It is still shown, and can be ticked. */
export function entryFor(text, clubId = null) {
  const name = givenNameFirst(bareName(text));
  const leftOut = isAside(name) || /:$|^\d+ \p{Ll}/u.test(text) || isListHeading(name);
  return { name: leftOut ? text : name, clubId: clubId || null, leftOut };
}

function peopleIn(line, isOnlyLine) {
  // Addresses from an email's To line end in ">", and can have a comma inside the name.
  const addressed = line
    .replace(/> ?,/g, '>;')
    .split(';')
    .map((part) => part.trim());
  const several = addressed.filter((part) => bareName(part) && !isCode(part));
  if (several.length > 1) return several;
  const names = commaParts(line).filter((part) => !isSuffix(part) && !isCode(part));
  if (names.length < 3 || !(isOnlyLine || !names.some(isOneWord)))
    return [line.replaceAll(';', ',')];
  const people = [];
  for (const part of commaParts(line)) {
    if (people.length > 0 && (isSuffix(part) || isCode(part)))
      people.push(`${people.pop()}, ${part}`);
    else people.push(part.replace(/^(?:and|&) /, ''));
  }
  return people;
}

function personEntry(text) {
  const parts = commaParts(text);
  const code = parts.length > 1 && !isAside(text) && parts.findLast(isCode);
  return code
    ? entryFor(parts.filter((part) => part !== code).join(', ') || code, code)
    : entryFor(text);
}

export function listEntries(lines) {
  const heading = lines
    .slice(0, MOST_TITLE_LINES + 1)
    .findIndex((line) => isListHeading(line) && !/^guests/i.test(line));
  return lines.flatMap((line, index) =>
    index <= heading
      ? [{ name: line, clubId: null, leftOut: true }]
      : peopleIn(line, lines.length === 1).map(personEntry),
  );
}
