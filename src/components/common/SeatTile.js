import { View } from 'react-native';
import { seatName } from '../../domain/event/tables.js';
import { OUTLINE, themedStyles, useTheme } from '../../theme';
import { Text } from './Text';

/** A seat as a small mahjong tile. `labels` is the event's `seatLabels`. */
export const SeatTile = ({ seat, labels }) => {
  const styles = useStyles();
  const color = useTheme().seats[seat];
  return (
    <View style={styles.tile}>
      <Text variant="stamp" style={{ color }}>
        {seatName({ seatLabels: labels }, seat)[0]}
      </Text>
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  tile: {
    minWidth: 28,
    minHeight: 35,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.white,
    borderColor: theme.name === 'dark' ? theme.muted : theme.black,
    borderWidth: OUTLINE,
    borderBottomWidth: 4,
    borderRadius: 7,
  },
}));
