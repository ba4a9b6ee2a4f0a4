// Board views for an open round: the countdown and the outstanding tables.
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import { StyleSheet, View } from 'react-native';
import { showsStandings } from '../../domain/board/views.js';
import { clockRound, clockState } from '../../domain/clock/clock.js';
import { getWarningBanner } from '../../domain/clock/warnings.js';
import { owedTables } from '../../domain/event/tables.js';
import { useClockReading } from '../../hooks/useClockReading';
import { DARK } from '../../theme';
import { TimeLeft } from '../clock/TimeLeft';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { BoardHeader } from './BoardHeader';
import { EventPanel } from './BoardStandings';
import { BoardText, useBoardScale } from './BoardText';

const MAX_OWED_TABLES = 31;

// The fixed height prevents a layout shift when a warning appears.
const Banner = ({ event, round }) => {
  const { unit } = useBoardScale();
  const warning = useClockReading(round, (now) => getWarningBanner(event, round, now));
  const bannerText = clockState(round) === 'paused' ? 'Clock paused' : warning;
  const bannerStyle = {
    height: 110 * unit,
    borderRadius: 24 * unit,
    paddingHorizontal: 30 * unit,
    gap: 20 * unit,
  };
  return (
    <Row role="status" style={[bannerStyle, bannerText && styles.warning]}>
      {bannerText && (
        <>
          <Icon icon={Clock01Icon} tone="black" size={60 * unit} />
          <BoardText size={50} heavy tone="black">
            {bannerText}
          </BoardText>
        </>
      )}
    </Row>
  );
};

const BesideStandings = ({ event, round, children }) => {
  const { unit, isPortrait } = useBoardScale();
  return (
    <View style={[styles.fill, !isPortrait && styles.across, { gap: 48 * unit }]}>
      <View style={styles.main}>
        <BoardHeader event={event} title={`Round ${round.number} of ${event.roundCount}`} />
        <View style={[styles.middle, { gap: 20 * unit }]}>{children}</View>
        <Banner event={event} round={round} />
      </View>
      {showsStandings(event) && (
        <View style={styles.fill}>
          <EventPanel event={event} columns={1} />
        </View>
      )}
    </View>
  );
};

const Countdown = ({ width, children, ...props }) => (
  <BoardText
    size={Math.min(340, (width * 1.8) / children.length)}
    heavy
    style={styles.centred}
    {...props}
  >
    {children}
  </BoardText>
);

export const ClockView = ({ event }) => {
  const round = clockRound(event);
  const width = useBoardScale().isPortrait || showsStandings(event) ? 640 : 1200;
  return (
    <BesideStandings event={event} round={round}>
      <TimeLeft as={Countdown} event={event} round={round} width={width} />
    </BesideStandings>
  );
};

export const OwedView = ({ event }) => {
  const { unit } = useBoardScale();
  const round = clockRound(event);
  const owed = owedTables(round);
  const size = owed.length > 8 ? 32 : 64;
  const stamp = {
    minWidth: size * 2.1 * unit,
    padding: (size / 7) * unit,
    borderWidth: 3 * unit,
    borderRadius: 14 * unit,
  };
  return (
    <BesideStandings event={event} round={round}>
      <BoardText size={38}>
        Waiting for cards from {owed.length === 1 ? 'table' : 'tables'}
      </BoardText>
      <Row wrap style={{ gap: 10 * unit }}>
        {owed.slice(0, MAX_OWED_TABLES).map((table) => (
          <View key={table} style={[styles.stamp, stamp]}>
            <BoardText size={size} heavy>
              {table}
            </BoardText>
          </View>
        ))}
        {owed.length > MAX_OWED_TABLES && (
          <BoardText size={28}>+{owed.length - MAX_OWED_TABLES}</BoardText>
        )}
      </Row>
    </BesideStandings>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  main: { flex: 1.19 },
  middle: { flex: 1, justifyContent: 'center' },
  centred: { textAlign: 'center' },
  warning: { backgroundColor: DARK.warning },
  stamp: {
    alignItems: 'center',
    borderStyle: 'dashed',
    borderColor: DARK.outline,
    backgroundColor: DARK.fill,
  },
});
