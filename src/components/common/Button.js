import { ActivityIndicator } from 'react-native';
import { OUTLINE, radius, space, themedStyles, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TEXT_TONES = {
  solid: 'ground',
  outline: 'ink',
  plain: 'green',
  danger: 'negative',
  onHero: 'black',
};

export const Button = ({
  label,
  icon,
  variant = 'solid',
  small,
  busy,
  disabled,
  style,
  ...props
}) => {
  const styles = useStyles();
  const theme = useTheme();
  const tone = TEXT_TONES[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, small && styles.small, styles[variant], style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={theme[tone]} />}
      {icon && !busy && <Icon icon={icon} tone={tone} size={20} />}
      <Text variant="strong" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

export const IconButton = ({ icon, tone, size = 24, style, ...props }) => {
  const styles = useStyles();
  return (
    <Touchable style={[styles.iconOnly, style]} {...props}>
      <Icon icon={icon} tone={tone} size={size} />
    </Touchable>
  );
};

const useStyles = themedStyles((theme) => ({
  button: {
    minHeight: 54,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, paddingVertical: space.xs },
  label: { flexShrink: 1 },
  solid: { backgroundColor: theme.ink },
  outline: { borderWidth: OUTLINE, borderColor: theme.outline, backgroundColor: theme.ground },
  danger: { borderWidth: OUTLINE, borderColor: theme.negative, backgroundColor: theme.ground },
  plain: { paddingHorizontal: space.sm },
  onHero: {
    backgroundColor: theme.white,
    borderRadius: radius.round,
    alignSelf: 'flex-start',
    paddingHorizontal: 18,
  },
  iconOnly: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
