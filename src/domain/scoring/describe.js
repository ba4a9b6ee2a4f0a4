// Scoring in words, for Event Setup, score cards, the rules sheet and a player's card.
import { countOf } from '../text.js';
import { completeHand, HAND_TYPES, isWin, scoreHand } from './hand.js';
import { fullRules } from './rules.js';

/** [10, 10, 20, 25, 25] → "10 with 0–1 exposures, 20 with 2, 25 with 3–4". Zeros are left out. */
function byExposures(amounts) {
  const runs = [];
  amounts.forEach((amount, exposures) => {
    if (runs.at(-1)?.amount === amount) runs.at(-1).to = exposures;
    else runs.push({ amount, from: exposures, to: exposures });
  });
  return runs
    .filter(({ amount }) => amount > 0)
    .map(({ amount, from, to }) => `${amount} with ${from === to ? from : `${from}–${to}`}`)
    .map((run, index) => (index === 0 ? `${run} exposures` : run))
    .join(', ');
}

const timesValue = (times) => (times === 1 ? 'the card value' : `${times} × the card value`);

const payoutLines = (rules, penalty) => [
  [
    'Discard win',
    `thrower pays ${timesValue(rules.throwerTimes)}, the others ${timesValue(rules.othersTimes)}`,
  ],
  ['Self-pick', `everyone pays ${timesValue(rules.selfPickTimes)}`],
  ['Jokerless', `card value × ${rules.jokerlessTimes}, except Singles and Pairs`],
  ['Thrower', penalty && `also pays ${penalty}`],
  ['Dead hand', 'pays as usual'],
];

const pointLines = (rules, penalty) => [
  ['Mah-jongg', 'the card value'],
  ['Self-pick', rules.selfPickBonus && `+${rules.selfPickBonus}`],
  ['Jokerless', rules.jokerlessBonus && `+${rules.jokerlessBonus}, except Singles and Pairs`],
  ['Thrower', penalty && `loses ${penalty}`],
  ['Dead hand', 'gains nothing'],
];

/** The event's own rules as `[{ label, text }]`. */
export function describeRules(someRules) {
  const rules = fullRules(someRules);
  const linesOf = rules.system === 'payouts' ? payoutLines : pointLines;
  const toEach = (points) => (points ? `+${points} each` : 'no points');
  return [
    ...linesOf(rules, byExposures(rules.throwerByExposures)),
    ['Wall game', toEach(rules.wallGame)],
    ['Unfinished at time', toEach(rules.unfinished)],
  ]
    .filter(([, text]) => text)
    .map(([label, text]) => ({ label, text }));
}

const EXAMPLES = [
  ['B throws, 1 exposure', { type: 'discard', throwerId: 'B', exposures: 1 }],
  [
    'B throws, 3 exposures, jokerless',
    { type: 'discard', throwerId: 'B', exposures: 3, jokerless: true },
  ],
  ['Self-pick, jokerless', { type: 'selfPick', jokerless: true }],
  ['Wall game', { type: 'wallGame' }],
];

/** What seats A to D get when A wins a 25-point hand: `[{ label, points: [a, b, c, d] }]`. */
export const workedExamples = (rules) =>
  EXAMPLES.map(([label, answers]) => {
    const hand = completeHand({ winnerId: 'A', value: 25, ...answers });
    return { label, points: Object.values(scoreHand(hand, ['A', 'B', 'C', 'D'], rules)) };
  });

/** `{ title: "Ruth Adler, card value 25", detail: "Thrown by Pat O’Hara · 2 exposures" }` */
export function describeHand(hand, nameOf) {
  const thrown = hand.type === 'discard';
  const details = [
    thrown && `Thrown by ${nameOf(hand.throwerId)}`,
    hand.type === 'selfPick' && HAND_TYPES.selfPick,
    thrown && !hand.singlesAndPairs && countOf(hand.exposures, 'exposure'),
    hand.jokerless && 'jokerless',
    hand.singlesAndPairs && 'Singles and Pairs',
    ...hand.deadIds.map((id) => `${nameOf(id)}’s hand dead`),
  ];
  return {
    title: isWin(hand)
      ? `${nameOf(hand.winnerId)}, card value ${hand.value}`
      : HAND_TYPES[hand.type],
    detail: details.filter(Boolean).join(' · '),
  };
}
