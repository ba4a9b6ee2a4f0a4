import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { IconDisc } from './Icon';
import { Text } from './Text';

const CHIP_TEXT = { plain: 'muted', good: 'green', warning: 'black', error: 'negative' };

/** A fact beside a coloured icon disc. */
export const Pill = ({ icon, color, label }) => {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <IconDisc icon={icon} color={color} size={26} />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

/** A state in a word or two. */
export const Chip = ({ label, tone = 'plain' }) => {
  const styles = useStyles();
  return (
    <View style={[styles.chip, styles[tone]]}>
      <Text variant="label" tone={CHIP_TEXT[tone]}>
        {label}
      </Text>
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: space.xs,
    paddingRight: space.md,
    borderWidth: 1,
    borderColor: theme.hairline,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
  chip: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.round },
  plain: { backgroundColor: theme.fill },
  good: { backgroundColor: theme.greenWash },
  warning: { backgroundColor: theme.warning },
  error: { backgroundColor: theme.negativeWash },
}));
