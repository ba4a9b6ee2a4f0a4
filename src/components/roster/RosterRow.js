import { memo } from 'react';
import { View } from 'react-native';
import { setCheckedIn } from '../../store/actions/roster';
import { space, themedStyles } from '../../theme';
import { Checkbox } from '../common/Checkbox';
import { Labelled } from '../common/Labelled';
import { Row } from '../common/Layout';
import { Chip } from '../common/Pill';
import { Touchable } from '../common/Touchable';

const STATUS_CHIPS = {
  active: { label: 'Active', tone: 'good' },
  late: { label: 'Late', tone: 'warning' },
  withdrawn: { label: 'Withdrawn', tone: 'plain' },
};

export const RosterRow = memo(function RosterRow({
  eventId,
  player,
  isGuestPlayer,
  isSubstitute,
  onOpen,
}) {
  const styles = useStyles();
  const details = [
    `No. ${player.number}`,
    player.clubId,
    isGuestPlayer && 'Guest',
    player.fillIn && 'Fill-in',
    player.stationary && 'Stays at one table',
  ];
  return (
    <Row gap="xs" style={styles.row}>
      <Checkbox
        name={`${player.name} checked in`}
        value={player.checkedIn}
        disabled={player.status === 'withdrawn'}
        onChange={(isHere) => setCheckedIn(eventId, player.id, isHere)}
      />
      <Touchable style={styles.player} onPress={() => onOpen(player.id)}>
        <View style={styles.name}>
          <Labelled title={player.name} detail={details.filter(Boolean).join(' · ')} />
        </View>
        <Chip {...(isSubstitute ? { label: 'Substitute' } : STATUS_CHIPS[player.status])} />
      </Touchable>
    </Row>
  );
});

const useStyles = themedStyles((theme) => ({
  row: {
    flexGrow: 1,
    marginBottom: -space.md,
    borderBottomWidth: 1,
    borderBottomColor: theme.hairline,
  },
  player: {
    flex: 1,
    minHeight: 60,
    paddingVertical: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
  },
  name: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
}));
