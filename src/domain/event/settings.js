// What an event's settings may be. Event Setup and the backup reader check with the same rules.
import { number, string } from 'yup';
import { isDay } from '../dates.js';
import { LIMITS } from '../limits.js';
import { lengthOf } from '../text.js';

export function wholeNumber(least, most) {
  const message = `Enter a whole number from ${least} to ${most}.`;
  return number()
    .typeError(message)
    .required(message)
    .integer(message)
    .min(least, message)
    .max(most, message);
}

export const shortText = (most) =>
  string().test(
    'length',
    `Use at most ${most} characters.`,
    (text) => lengthOf(text ?? '') <= most,
  );

const oneOf = (...values) => string().required().oneOf(values);

export const SETTING_RULES = {
  name: shortText(LIMITS.titleLength).required('Give it a name.'),
  date: string().required('Choose a date.').test('day', 'Choose a date.', isDay),
  kind: oneOf('tournament', 'session'),
  roundCount: wholeNumber(1, LIMITS.rounds),
  roundMinutes: wholeNumber(1, LIMITS.roundMinutes),
  gamesPerRound: wholeNumber(1, LIMITS.gamesPerRound),
  rotation: oneOf('fixed', 'variety'),
  oddMode: oneOf('threeHanded', 'sitOut'),
  scoreMode: oneOf('totals', 'hands'),
  missedCredit: oneOf('zero', 'average'),
  tiebreak: oneOf('mjHeadToHead', 'shared'),
  seatLabels: oneOf('letters', 'winds'),
};

export const PLAYER_RULES = {
  name: shortText(LIMITS.nameLength).required('Enter a name.'),
  clubId: shortText(LIMITS.clubIdLength).nullable(),
};
