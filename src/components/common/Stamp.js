import { View } from 'react-native';
import { space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A dashed stamp, for table numbers and states. `name` is what a screen reader says of a button. */
export const Stamp = ({ label, name, tilted, green, onPress }) => {
  const styles = useStyles();
  const style = [styles.stamp, tilted && styles.tilted, green && styles.green];
  const text = (
    <Text variant="stamp" tone={green ? 'green' : 'ink'}>
      {label}
    </Text>
  );
  return onPress ? (
    <Touchable label={name} onPress={onPress} style={[style, styles.tappable]}>
      {text}
    </Touchable>
  ) : (
    <View style={style}>{text}</View>
  );
};

const useStyles = themedStyles((theme) => ({
  stamp: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: theme.outline,
    borderRadius: 10,
    backgroundColor: theme.fill,
    justifyContent: 'center',
  },
  tilted: { transform: [{ rotate: '-6deg' }] },
  green: { borderColor: theme.green, backgroundColor: theme.greenWash },
  tappable: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
}));
