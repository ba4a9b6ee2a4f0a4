import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { emptyChairsAt } from '../../domain/changes/places.js';
import { cardOf } from '../../domain/event/tables.js';
import { TOUCH_TARGET } from '../../theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row, useColumns } from '../common/Layout';
import { Stamp } from '../common/Stamp';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { SeatCell } from './SeatCell';

const CardStatus = ({ round, table }) => {
  const card = cardOf(round, table);
  if (card && !card.partial) {
    return (
      <Row gap="xs">
        <Icon icon={Tick02Icon} tone="green" size={18} />
        <Text variant="label" tone="green">
          Scored
        </Text>
      </Row>
    );
  }
  if (round.state === 'pending')
    return (
      <Text variant="label" tone="muted">
        Planned
      </Text>
    );
  return (
    <Text variant="label" tone="muted">
      {card ? 'Partly scored' : 'Waiting for card'}
    </Text>
  );
};

/** One table of `round`, or its sit-outs when `group.table` is null. */
export const TableCard = ({ event, round, group, drag, isHighlighted, onPressTable }) => {
  const { table } = group;
  const seats = useMemo(
    () =>
      group.table
        ? [...group.seats, ...emptyChairsAt(group)].sort((first, second) =>
            first.seat.localeCompare(second.seat),
          )
        : group.seats,
    [group],
  );
  const cellWidth = useColumns(140, 2) === 2 ? '50%' : '100%';
  const heading = (
    <Row wrap spread style={styles.heading}>
      <Stamp label={table ? `Table ${table}` : 'Sitting out'} />
      {table && <CardStatus round={round} table={table} />}
    </Row>
  );
  return (
    <Card style={styles.card}>
      {table && round.state !== 'pending' ? (
        <Touchable onPress={() => onPressTable(table)}>{heading}</Touchable>
      ) : (
        heading
      )}
      <Row gap="none" wrap style={styles.seats}>
        {seats.map((seat, index) => (
          <View key={index} style={{ width: cellWidth }}>
            <SeatCell
              event={event}
              round={round}
              seat={seat}
              drag={drag}
              isHighlighted={isHighlighted(seat)}
            />
          </View>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 10 },
  heading: { minHeight: TOUCH_TARGET, paddingHorizontal: 6, alignContent: 'center' },
  seats: { alignItems: 'stretch' },
});
