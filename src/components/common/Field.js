import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export const FieldError = ({ error }) =>
  error ? (
    <Text variant="label" tone="negative" role="alert">
      {error}
    </Text>
  ) : null;

/** A control with its label above, and its error or one plain line below. */
export const Field = ({ label, hint, error, style, children }) => (
  <View style={[styles.field, style]}>
    {label ? <Text variant="strong">{label}</Text> : null}
    {children}
    <FieldError error={error} />
    {hint && !error ? (
      <Text variant="caption" tone="muted">
        {hint}
      </Text>
    ) : null}
  </View>
);

const styles = StyleSheet.create({ field: { gap: 6 } });
