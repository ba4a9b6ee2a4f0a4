import { Text as NativeText } from 'react-native';
import { themedStyles, type } from '../../theme';

const TONES = ['ink', 'muted', 'green', 'negative', 'ground', 'white', 'black'];

/** `variant` names a face in theme/type.js, and `tone` one of the theme's text colours. */
export const Text = ({ variant = 'body', tone = 'ink', align, grow, style, ...props }) => {
  const styles = useStyles();
  return (
    <NativeText
      style={[styles[variant], styles[tone], styles[align], grow && styles.grow, style]}
      {...props}
    />
  );
};

export const Heading = ({ level = 2, ...props }) => (
  <Text variant="heading" role="heading" aria-level={level} {...props} />
);

const useStyles = themedStyles((theme) => ({
  ...type,
  ...Object.fromEntries(TONES.map((tone) => [tone, { color: theme[tone] }])),
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
}));
