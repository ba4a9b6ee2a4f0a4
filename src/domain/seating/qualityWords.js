// Puts a plan's figures into words that a director can read out.
import { displayName } from '../event/players.js';
import { countOf, formatCount, listOf } from '../text.js';

const MOST_NOTES_OF_A_KIND = 4;

const timesOf = (count) => ({ 1: 'once', 2: 'twice' })[count] ?? `${count} times`;

const isUneven = ({ fewest, most }) => most - fewest > 1;

/** "6 pairs meet twice and 1 meets 3 times". A long tail becomes "and 9 meet 3 to 6 times". */
function repeatsInWords({ pairsByTimesMet, repeatPairs }) {
  const [[times, pairs], ...rest] = Object.entries(pairsByTimesMet).filter(([each]) => each > 1);
  const first = `${countOf(pairs, 'pair meets', 'pairs meet')} ${timesOf(times)}`;
  if (rest.length === 0) return first;
  const often = `${rest.length > 1 ? `${rest[0][0]} to ` : ''}${timesOf(rest.at(-1)[0])}`;
  return `${first} and ${countOf(repeatPairs - pairs, 'meets', 'meet')} ${often}`;
}

function headlineOf(quality) {
  const { roundCount, repeatPairs, cost, provenFewest } = quality;
  if (roundCount === 0) return 'No seats are planned yet';
  if (roundCount === 1) return 'Nobody meets twice';
  if (repeatPairs === 0) return `Nobody meets twice in ${roundCount} rounds`;
  if (!provenFewest) return repeatsInWords(quality);
  // Once pairs meet three times, what is proven is the balance, not the number of pairs.
  const proof = cost === repeatPairs ? 'the fewest possible' : 'the best mix possible';
  return `${repeatsInWords(quality)}, ${proof}`;
}

const unevenNote = (doing, { fewest, most }) =>
  `Some ${doing} ${timesOf(most)} and others ${fewest === 0 ? 'never do' : `only ${timesOf(fewest)}`}.`;

/** A note for each subject, up to a point, and then one for all the rest. */
function notesBySubject(items, subjectOf, note, noteForRest) {
  const groups = new Map();
  for (const item of items)
    groups.set(subjectOf(item), [...(groups.get(subjectOf(item)) ?? []), item]);
  if (groups.size <= MOST_NOTES_OF_A_KIND + 1) return [...groups.values()].map(note);
  const shown = [...groups.values()].slice(0, MOST_NOTES_OF_A_KIND);
  return [...shown.map(note), noteForRest(formatCount(groups.size - shown.length))];
}

const keepApartNotes = (event, { keepApartMeetings }) =>
  notesBySubject(
    keepApartMeetings,
    ({ playerIds }) => playerIds,
    (meetings) => {
      const names = meetings[0].playerIds.map((id) => displayName(event, id));
      const places = meetings.map(({ round, table }) => `round ${round} at table ${table}`);
      return `${listOf(names)} were to be kept apart, but meet in ${listOf(places)}.`;
    },
    (count) => `${count} more pairs who were to be kept apart meet too.`,
  );

const stationaryNotes = (event, { stationaryMoves }) =>
  notesBySubject(
    stationaryMoves,
    ({ playerId }) => playerId,
    (moves) => {
      const [{ playerId, home, table }] = moves;
      const where = moves.every((move) => move.table === table) ? `at table ${table}` : 'elsewhere';
      const when = `${moves.length > 1 ? 'rounds' : 'round'} ${listOf(moves.map(({ round }) => round))}`;
      return `${displayName(event, playerId)} was to stay at table ${home}, but sits ${where} in ${when}.`;
    },
    (count) => `${count} more players who were to stay at one table sit elsewhere too.`,
  );

/** The tone is a warning whenever the director might want to change something. */
export function qualityInWords(event, quality) {
  const { fellBackToVariety, threeHanded, sitOuts, provenFewest } = quality;
  const notes = [
    fellBackToVariety &&
      'A fixed rotation needs 3 tables or more, so rounds with fewer are mixed for variety.',
    ...stationaryNotes(event, quality),
    ...keepApartNotes(event, quality),
    isUneven(threeHanded) && unevenNote('play at a table of three', threeHanded),
    isUneven(sitOuts) && unevenNote('sit out', sitOuts),
  ].filter(Boolean);
  const tone = provenFewest && notes.length === 0 ? 'good' : 'warning';
  return { tone, headline: headlineOf(quality), notes };
}
