import { countOf } from '../../domain/text.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { Button } from '../common/Button';
import { Hero } from '../common/Hero';
import { formatShortDay } from './EventCard';

export const FeaturedEvent = ({ summary, today }) => {
  const go = useEventNavigation(summary.id);
  const day = summary.date === today ? 'Today' : formatShortDay(summary.date);
  const stage = summary.round
    ? `Round ${summary.round} of ${summary.roundCount}`
    : countOf(summary.playerCount, 'player');
  return (
    <Hero art eyebrow={`${summary.practice ? 'Sample' : day} · ${stage}`} title={summary.name}>
      <Button
        variant="onHero"
        small
        label="Continue"
        aria-label={`Continue ${summary.name}`}
        onPress={() => go.to('Overview')}
      />
    </Hero>
  );
};
