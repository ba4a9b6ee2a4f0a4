import { View } from 'react-native';
import { useTextScale } from '../../hooks/useLayout';
import { space, themedStyles } from '../../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { useContentWidth } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One choice among square options that invert. `options` is `[{ value, label, hint, icon, name }]`:
 * the chosen one's hint shows below, and `name` is what a screen reader says. Give the group a
 * visible `label`, or only a `name`. Options narrower than `minWidth` wrap.
 */
export const Options = ({
  label,
  name,
  options,
  value,
  onChange,
  hint,
  error,
  disabled,
  minWidth = 44,
}) => {
  const styles = useStyles();
  // Wrapped options are split into equal rows, such as 5 + 5 rather than 8 + 2.
  const contentWidth = useContentWidth();
  const scaledWidth = minWidth * useTextScale();
  const maxPerRow = Math.max(1, Math.floor((contentWidth + space.sm) / (scaledWidth + space.sm)));
  const countPerRow = Math.ceil(options.length / Math.ceil(options.length / maxPerRow));
  const balancedWidth = (contentWidth + space.sm) / (countPerRow + 0.75) - space.sm;
  const basis = { flexBasis: Math.max(scaledWidth, balancedWidth) };
  const chosen = options.find((option) => option.value === value);
  return (
    <Field label={label} hint={hint ?? chosen?.hint} error={error}>
      <View role="radiogroup" aria-label={label ?? name} style={styles.group}>
        {options.map((option) => {
          const tone = option === chosen ? 'ground' : 'muted';
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              label={option.name}
              aria-checked={option === chosen}
              disabled={option.disabled || (disabled && option !== chosen)}
              onPress={() => onChange(option.value)}
              style={[styles.option, basis, option === chosen && styles.chosen]}
            >
              <Text variant="strong" tone={tone} align="center" style={styles.label}>
                {option.label}
              </Text>
              {option.icon && <Icon icon={option.icon} tone={tone} size={18} />}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
};

const useStyles = themedStyles((theme) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 46,
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderColor: theme.fieldLine,
  },
  chosen: { backgroundColor: theme.ink, borderColor: theme.ink },
  label: { flexShrink: 1 },
}));
