import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { dayOf, formatDay } from '../../domain/dates.js';
import { countOf } from '../../domain/text.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { Card } from '../common/Card';
import { Row, Stack } from '../common/Layout';
import { Pill } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';
import { Stamp } from '../common/Stamp';
import { Text } from '../common/Text';
import { lookOf } from '../event/sections';

const STATE_NAMES = { draft: 'Draft', running: 'Running', finished: 'Finished' };

export const formatShortDay = (day) =>
  formatDay(day, day.slice(0, 4) === dayOf(new Date()).slice(0, 4) ? 'MMM d' : 'MMM d, yyyy');

// A non-breaking space keeps a title such as "League, session 8" from wrapping before its number.
const attachTrailingNumber = (title) => title.replace(/ (\d+)$/, '\u00a0$1');

/** The card that events and seasons share. Its children are pills. */
export const SummaryCard = ({ title, stamp, live, line, progress, onPress, children }) => (
  <Card onPress={onPress} style={styles.card}>
    <Row wrap spread>
      <Text variant="heading" style={styles.title}>
        {attachTrailingNumber(title)}
      </Text>
      <Stamp label={stamp} green={live} tilted />
    </Row>
    <Row wrap>{children}</Row>
    <Stack gap="sm">
      <Text variant="label" tone="muted">
        {line}
      </Text>
      <ProgressBar value={progress} />
    </Stack>
  </Card>
);

export const EventCard = memo(function EventCard({ summary }) {
  const go = useEventNavigation(summary.id);
  return (
    <SummaryCard
      title={summary.name}
      stamp={summary.practice ? 'Sample' : STATE_NAMES[summary.state]}
      live={summary.state === 'running'}
      line={summary.line}
      progress={summary.progress}
      onPress={() => go.to('Overview')}
    >
      <Pill icon={Calendar03Icon} color="indigo" label={formatShortDay(summary.date)} />
      <Pill {...lookOf('Roster')} label={countOf(summary.playerCount, 'player')} />
    </SummaryCard>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
});
