import { clockRound } from '../../domain/clock/clock.js';
import { formatDay } from '../../domain/dates.js';
import { currentRound } from '../../domain/event/rounds.js';
import { summaryOf } from '../../domain/event/summary.js';
import { countOf } from '../../domain/text.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { ClockHero } from '../clock/ClockHero';
import { Button } from '../common/Button';
import { Hero } from '../common/Hero';
import { Text } from '../common/Text';
import { formatShortDay } from '../events/EventCard';

export const OverviewHero = ({ event }) => {
  const go = useEventNavigation(event.id);
  const round = clockRound(event);
  if (round) return <ClockHero event={event} round={round} />;

  const { line, playerCount } = summaryOf(event);
  if (event.state === 'finished') {
    return (
      <Hero art eyebrow={`Finished · ${formatShortDay(event.date)}`}>
        <Text variant="figure" tone="white">
          {line}
        </Text>
        <Button variant="onHero" small label="See the results" onPress={() => go.to('Results')} />
      </Hero>
    );
  }
  const latest = currentRound(event);
  const draftTitle = playerCount > 0 ? countOf(playerCount, 'player') : 'No players yet';
  return (
    <Hero
      art
      eyebrow={formatDay(event.date, 'EEEE, MMM d')}
      title={latest ? `Round ${latest.number} is closed` : draftTitle}
    >
      <Text variant="strong" tone="white">
        {countOf(event.roundCount, 'round')} of {countOf(event.roundMinutes, 'minute')}
      </Text>
    </Hero>
  );
};
