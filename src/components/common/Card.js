import { View } from 'react-native';
import { OUTLINE, radius, space, themedStyles } from '../../theme';
import { Touchable } from './Touchable';

/** The outlined card. `filled` is its quiet form on grey; with `onPress` it is one large button. */
export const Card = ({ filled, style, ...props }) => {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, filled ? styles.filled : styles.outlined, style]} {...props} />
  );
};

export const Rule = () => <View style={useStyles().rule} />;

const useStyles = themedStyles((theme) => ({
  card: { padding: space.lg, gap: space.md },
  outlined: { borderWidth: OUTLINE, borderColor: theme.outline, borderRadius: radius.card },
  filled: { backgroundColor: theme.fill, borderRadius: radius.tile },
  rule: { height: 1, backgroundColor: theme.hairline },
}));
