import Megaphone01Icon from '@hugeicons/core-free-icons/Megaphone01Icon';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { getBoardView } from '../../domain/board/views.js';
import { currentRound } from '../../domain/event/rounds.js';
import { useClockReading } from '../../hooks/useClockReading';
import { clockRound } from '../../domain/clock/clock.js';
import { DARK } from '../../theme';
import { Icon } from '../common/Icon';
import { BoardHeader } from './BoardHeader';
import { EventPanel, SeasonPanel } from './BoardStandings';
import { BoardText, useBoardScale } from './BoardText';
import { ClockView, OwedView } from './RoundViews';
import { SeatsView } from './SeatsView';
import { WelcomeView } from './WelcomeView';
import { WinnersView } from './WinnersView';

const StandingsView = ({ event, Panel = EventPanel }) => {
  const { isPortrait } = useBoardScale();
  const round = event.state === 'running' && currentRound(event);
  return (
    <>
      <BoardHeader
        event={event}
        title={round ? `Round ${round.number} of ${event.roundCount}` : 'How it stands'}
      />
      <Panel event={event} columns={isPortrait || event.players.length <= 8 ? 1 : 2} />
    </>
  );
};

const SeasonView = ({ event }) => <StandingsView event={event} Panel={SeasonPanel} />;

const VIEWS = {
  welcome: WelcomeView,
  seats: SeatsView,
  clock: ClockView,
  owed: OwedView,
  standings: StandingsView,
  season: SeasonView,
  winners: WinnersView,
};

const MessageBar = ({ message }) => {
  const { unit } = useBoardScale();
  const barStyle = {
    minHeight: 96 * unit,
    paddingHorizontal: 48 * unit,
    paddingVertical: 8 * unit,
    gap: 20 * unit,
  };
  return (
    <LinearGradient
      colors={DARK.hero.slice(0, 2)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.message, barStyle]}
    >
      <Icon icon={Megaphone01Icon} tone="white" size={46 * unit} />
      <BoardText role="status" size={message.length > 60 ? 32 : 38} style={styles.fill}>
        {message}
      </BoardText>
    </LinearGradient>
  );
};

export const Board = ({ event }) => {
  const { unit } = useBoardScale();
  const view = useClockReading(clockRound(event), (now) => getBoardView(event, now));
  const ActiveView = VIEWS[view];
  return (
    <>
      <View
        style={[
          styles.fill,
          { paddingHorizontal: 48 * unit, paddingVertical: 30 * unit, gap: 12 * unit },
        ]}
      >
        <ActiveView event={event} />
      </View>
      {event.message ? <MessageBar message={event.message} /> : null}
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  message: { flexDirection: 'row', alignItems: 'center' },
});
