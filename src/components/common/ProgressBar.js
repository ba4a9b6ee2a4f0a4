import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';

/** `value` runs from 0 to 1. The words beside it carry the meaning, so a screen reader skips it. */
export const ProgressBar = ({ value }) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${Math.round(value * 100)}%` }]} />
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  track: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: theme.hairline,
    overflow: 'hidden',
  },
  bar: { height: 6, backgroundColor: theme.greenBar },
}));
