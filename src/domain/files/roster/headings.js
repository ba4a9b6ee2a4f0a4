// What a column's heading says that it holds.

const wordsIn = (text) => new Set(text.split(' '));

const PLAYER = wordsIn(
  'player attendee participant registrant entrant member guest competitor who',
);
const PAYER = wordsIn('buyer purchaser billing contact customer payer donor');
const SOMETHING_ELSE = wordsIn(
  'event club team ticket item table group file user emergency partner company organization ' +
    'session product league tournament venue host sponsor middle nick spouse card form',
);
const GIVEN = wordsIn('first given forename firstname fname');
const SURNAME = wordsIn('last family surname lastname lname');
const NAME = wordsIn('name fullname playername forename firstname fname surname lastname lname');
const FILLER = wordsIn('full your of the and s');
const CLUB = wordsIn('club member membership nmjl league player');
const NUMBER = wordsIn('id no number num #');

function wordsOf(heading) {
  const spaced = heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').toLowerCase();
  return (spaced.match(/[\p{L}\p{N}]+|#/gu) ?? []).map((word) => word.replace(/(...)s$/, '$1'));
}

function clubIdStrength(words, has) {
  if (['clubid', 'memberid'].includes(words.join(''))) return 3;
  if (words.join() === 'id') return 1;
  if (!has(CLUB) || !has(NUMBER)) return 0;
  if (!words.every((word) => CLUB.has(word) || NUMBER.has(word))) return 0;
  return words.includes('player') ? 1 : 2;
}

/**
 * `{ role, strength }`, or null. The role is 'name', 'given', 'surname' or 'clubId'. Of several
 * columns the strongest wins: "Attendee name" (3) beats "Name" (2), which beats "Buyer name" (1).
 */
export function readHeading(heading) {
  if (heading.length > 80 || heading.includes('@')) return null;
  const words = wordsOf(heading);
  const has = (vocabulary) => words.some((word) => vocabulary.has(word));
  const idStrength = clubIdStrength(words, has);
  if (idStrength > 0) return { role: 'clubId', strength: idStrength };

  const vocabularies = [PLAYER, PAYER, GIVEN, SURNAME, NAME];
  const allKnown = words.every((word) =>
    [...vocabularies, FILLER].some((known) => known.has(word)),
  );
  // Gary Player and Christopher Guest are people.
  if (!vocabularies.some(has) || (!allKnown && !has(NAME))) return null;
  if (has(SOMETHING_ELSE) && !has(PLAYER) && !words.includes('holder')) return null;

  const part = has(GIVEN) ? 'given' : 'surname';
  const role = has(GIVEN) === has(SURNAME) ? 'name' : part;
  // Alone, "Member" and "Guest" often head a column of yes and no.
  const weak = has(PAYER) || (!has(NAME) && /member|guest/.test(words.join()));
  if (weak || (!allKnown && !has(PLAYER))) return { role, strength: 1 };
  return { role, strength: has(PLAYER) && has(NAME) && !words.includes('guest') ? 3 : 2 };
}

/** The heading of a list with no other columns, such as "Players" or "Full name". */
export function isListHeading(line) {
  const heading = /\d/.test(line) ? null : readHeading(line);
  return heading?.role === 'name' && (heading.strength > 1 || /^(member|guest)s$/i.test(line));
}
