import { OUTLINE, radius, space, type, useTheme } from '../../theme';
import { Field } from './Field';

export const DateField = ({ label, value, onChange, error }) => {
  const theme = useTheme();
  const style = {
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 50,
    padding: `0 ${space.md}px`,
    border: `${OUTLINE}px solid ${error ? theme.negative : theme.fieldLine}`,
    borderRadius: radius.control,
    background: theme.ground,
    color: theme.ink,
    colorScheme: theme.name,
  };
  return (
    <Field label={label} error={error}>
      <input
        type="date"
        aria-label={label}
        value={value}
        max="9999-12-31"
        onChange={(event) => onChange(event.target.value)}
        style={style}
      />
    </Field>
  );
};
