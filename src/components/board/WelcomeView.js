import { StyleSheet, View } from 'react-native';
import { clockRound } from '../../domain/clock/clock.js';
import { formatDay } from '../../domain/dates.js';
import { nextPendingRound } from '../../domain/event/rounds.js';
import { countOf } from '../../domain/text.js';
import { useLiveLink } from '../../hooks/useLiveLink';
import { Logo } from '../common/Logo';
import { LiveQr } from '../live/LiveQr';
import { BoardText, useBoardScale } from './BoardText';

function getGreeting(event) {
  if (event.state === 'draft' || clockRound(event)) return 'Welcome to';
  const next = event.state === 'running' && nextPendingRound(event);
  return next ? `Round ${next.number} is next` : 'The winners are coming up';
}

export const WelcomeView = ({ event }) => {
  const { unit, isPortrait } = useBoardScale();
  const link = useLiveLink(event.id);
  return (
    <View
      style={[styles.view, !isPortrait && styles.across, { gap: 60 * unit, padding: 30 * unit }]}
    >
      <View style={[styles.words, { gap: 14 * unit }]}>
        <BoardText size={44} tone="green">
          {getGreeting(event)}
        </BoardText>
        <BoardText size={event.name.length > 28 ? 68 : 96} heavy role="heading" aria-level={1}>
          {event.name}
        </BoardText>
        <BoardText size={34} tone="muted">
          {formatDay(event.date, 'EEEE, MMMM d')}
          {'\n'}
          {countOf(event.roundCount, 'round')} of {countOf(event.roundMinutes, 'minute')}
        </BoardText>
      </View>
      {link ? (
        <View style={[styles.link, { gap: 10 * unit }]}>
          <LiveQr url={link.url} size={340 * unit} />
          <BoardText size={28}>Scan for your seat</BoardText>
          <BoardText size={40} heavy>
            Event code {link.code}
          </BoardText>
        </View>
      ) : (
        <Logo height={360 * unit} style={styles.logo} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  across: { flexDirection: 'row', justifyContent: 'space-between' },
  words: { flexShrink: 1, maxWidth: '100%' },
  link: { alignItems: 'center' },
  logo: { transform: [{ rotate: '8deg' }] },
});
