import { currentRound, isOpen, nextPendingRound } from '../../domain/event/rounds.js';
import { playersWithStaleSlips } from '../../domain/event/slips.js';
import { Options } from '../common/Options';
import { CertificateChoices } from './CertificateChoices';
import { PaperOptions } from './PaperOptions';
import { SlipChoices } from './SlipChoices';

const defineOption = (field, label, options, minWidth = 90) => ({
  field,
  label,
  options,
  minWidth,
});

const CHART_ORDER = defineOption('order', 'Order', [
  { value: 'table', label: 'By table', hint: 'Who sits at each table.' },
  { value: 'name', label: 'A to Z', hint: 'For players to find themselves.' },
]);

const STANDINGS_ORDER = defineOption('order', 'Order', [
  { value: 'rank', label: 'By rank', hint: 'Places, with each round’s scores.' },
  { value: 'name', label: 'A to Z', hint: 'Without ranks, for players to check their scores.' },
]);

const CARD_PER = defineOption('per', 'Score cards', [
  { value: 'table', label: 'One per table', hint: 'A card for each table in each round.' },
  {
    value: 'player',
    label: 'One per player',
    hint: 'Each player keeps a card, with a line for each round.',
  },
]);

const CARD_NAMES = defineOption('names', 'Names on the cards', [
  { value: 'all', label: 'Printed', hint: 'Every card has its players’ names and next tables.' },
  {
    value: 'first',
    label: 'Round 1 only',
    hint: 'Later rounds are write-in, so a no-show spoils no cards.',
  },
  { value: 'none', label: 'Write-in', hint: 'Players write their own names and numbers.' },
]);

function defineRoundOption({ rounds }) {
  const roundOptions = rounds.map(({ number }) => ({
    value: number,
    label: `${number}`,
    name: `Round ${number}`,
  }));
  return defineOption(
    'round',
    'Round',
    [{ value: 'all', label: 'All', name: 'All rounds' }, ...roundOptions],
    44,
  );
}

function getOptionGroups(kind, event, choices) {
  const cards = choices.per === 'table' ? [CARD_PER, CARD_NAMES] : [CARD_PER];
  const byKind = {
    eventKit: cards,
    scoreCards: [defineRoundOption(event), ...cards],
    seatingChart: [defineRoundOption(event), CHART_ORDER],
    standings: [STANDINGS_ORDER],
  };
  return byKind[kind] ?? [];
}

function getDefaultRound(event) {
  const latest = currentRound(event);
  return latest && (isOpen(latest) ? latest : nextPendingRound(event));
}

/** Default options: the current round, and only the outdated slips if there are any. */
export const getDefaultChoices = (kind, event) => ({
  round: getDefaultRound(event)?.number ?? 'all',
  order: kind === 'standings' ? 'rank' : 'table',
  per: 'table',
  names: kind === 'eventKit' ? 'first' : 'all',
  players: kind === 'playerSlips' && playersWithStaleSlips(event).length > 0 ? 'changed' : 'all',
  places: 3,
  sidePrizes: false,
});

export const DocumentChoices = ({ kind, ...form }) => (
  <>
    {getOptionGroups(kind, form.event, form.choices).map(({ field, ...groupProps }) => (
      <Options
        key={field}
        {...groupProps}
        value={form.choices[field]}
        onChange={(value) => form.updateChoices({ [field]: value })}
      />
    ))}
    {kind === 'playerSlips' && <SlipChoices {...form} />}
    {kind === 'certificates' && <CertificateChoices {...form} />}
    <PaperOptions />
  </>
);
