import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { View } from 'react-native';
import { OUTLINE, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { Touchable } from './Touchable';

/** With a `name` in place of a `label`, it is the box alone. */
export const Checkbox = ({ label, name, hint, value, onChange, disabled, style }) => {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={name ?? label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={[styles.box, value && styles.ticked]}>
        {value && <Icon icon={Tick02Icon} tone="ground" size={20} weight={2.5} />}
      </View>
      {label ? <Labelled title={label} detail={hint} /> : null}
    </Touchable>
  );
};

const useStyles = themedStyles((theme) => ({
  row: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  box: {
    width: 28,
    height: 28,
    borderRadius: 8,
    borderWidth: OUTLINE,
    borderColor: theme.fieldLine,
    backgroundColor: theme.ground,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { backgroundColor: theme.green, borderColor: theme.green },
}));
