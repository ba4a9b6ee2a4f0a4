import { HugeiconsIcon } from '@hugeicons/react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme';

export const Icon = memo(function Icon({ icon, size = 22, tone = 'ink', weight = 1.75 }) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <HugeiconsIcon icon={icon} size={size} color={theme[tone]} strokeWidth={weight} />
    </View>
  );
});

/** An icon on a coloured disc. `color` names one of the theme's discs; without it the disc is ink. */
export const IconDisc = ({ icon, color, size = 40 }) => {
  const theme = useTheme();
  const disc = { width: size, height: size, backgroundColor: theme.discs[color] ?? theme.ink };
  return (
    <View style={[styles.disc, disc]}>
      <Icon icon={icon} size={Math.round(size * 0.56)} tone={color ? 'white' : 'ground'} />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
