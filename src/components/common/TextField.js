import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { TextInput, View } from 'react-native';
import { OUTLINE, radius, space, themedStyles, type, useTheme } from '../../theme';
import { IconButton } from './Button';
import { Field } from './Field';
import { Icon } from './Icon';

const SEARCH_DELAY_MS = 60;

/** A bare outlined input. It needs an `aria-label`, or a TextField around it. */
export const Input = ({ invalid, before, after, style, textStyle, onFocus, onBlur, ...props }) => {
  const styles = useStyles();
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}>
      {before}
      <TextInput
        aria-invalid={Boolean(invalid)}
        autoCorrect={false}
        autoComplete="off"
        keyboardAppearance={theme.name}
        placeholderTextColor={theme.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.text, props.multiline && styles.multiline, textStyle]}
        {...props}
      />
      {after}
    </View>
  );
};

export const TextField = ({ label, hint, error, style, ...props }) => (
  <Field label={label} hint={hint} error={error} style={style}>
    <Input aria-label={label} invalid={Boolean(error)} {...props} />
  </Field>
);

/** Keeps what is typed, and calls `onSearch` (which must be stable) as the typing pauses. */
export const SearchField = ({ label, onSearch, style, ...props }) => {
  const styles = useStyles();
  const [text, setText] = useState('');
  const search = useMemo(() => debounce(onSearch, SEARCH_DELAY_MS, { leading: true }), [onSearch]);
  useEffect(() => search.cancel, [search]);
  const change = (typed) => {
    setText(typed);
    search(typed);
  };
  const clear = (
    <IconButton icon={Cancel01Icon} size={20} label="Clear search" onPress={() => change('')} />
  );
  return (
    <Input
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={change}
      enterKeyHint="search"
      before={<Icon icon={Search01Icon} tone="muted" size={20} />}
      after={text ? clear : null}
      style={[styles.search, style]}
      {...props}
    />
  );
};

const useStyles = themedStyles((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: OUTLINE,
    borderColor: theme.fieldLine,
    borderRadius: radius.control,
    backgroundColor: theme.ground,
  },
  focused: { borderColor: theme.green, boxShadow: `inset 0 0 0 1px ${theme.green}` },
  invalid: { borderColor: theme.negative, boxShadow: `inset 0 0 0 1px ${theme.negative}` },
  text: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.md,
    color: theme.ink,
    outlineWidth: 0,
  },
  multiline: { minHeight: 110, paddingVertical: space.md, verticalAlign: 'top' },
  search: { paddingLeft: space.md },
}));
