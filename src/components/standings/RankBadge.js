import { StyleSheet, View } from 'react-native';
import { formatRank } from '../../domain/text.js';
import { radius, useTheme } from '../../theme';
import { Text } from '../common/Text';

/** A place, on gold, silver or bronze for the first three. */
export const RankBadge = ({ rank, tied, large }) => {
  const medal = useTheme().medals[rank - 1];
  return (
    <View style={[styles.badge, large && styles.large, { backgroundColor: medal }]}>
      <Text variant={large ? 'figure' : 'stamp'} tone={medal ? 'black' : 'ink'}>
        {formatRank({ rank, tied })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    minWidth: 38,
    minHeight: 38,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { minWidth: 54, minHeight: 54 },
});
