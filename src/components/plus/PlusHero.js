import { formatInstant } from '../../domain/dates.js';
import { PLAN_NAMES } from '../../domain/plus/entitlement.js';
import { useAccount, usePlusStatus } from '../../store/plus/account';
import { Hero } from '../common/Hero';
import { Text } from '../common/Text';

export const formatLongDate = (instant) => formatInstant(instant, 'MMMM d, yyyy');

function describeStatus(status, entitlement) {
  if (status === 'active') {
    return {
      title: 'Plus is on',
      text: `${PLAN_NAMES[entitlement.plan]} plan, paid until ${formatLongDate(entitlement.expiresAt)}.`,
    };
  }
  if (status === 'lapsed') {
    return {
      title: 'Plus has ended',
      text: `It ran out on ${formatLongDate(entitlement.expiresAt)}. Everything free still works.`,
    };
  }
  return { title: 'Bring the players in', text: 'Everything that is free today stays free.' };
}

export const PlusHero = () => {
  const { title, text } = describeStatus(
    usePlusStatus(),
    useAccount((account) => account.entitlement),
  );
  return (
    <Hero art eyebrow="Windrose Plus" title={title}>
      <Text variant="strong" tone="white">
        {text}
      </Text>
    </Hero>
  );
};
