import MinusSignIcon from '@hugeicons/core-free-icons/MinusSignIcon';
import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import { useState } from 'react';
import { readPoints } from '../../domain/scoring/checks.js';
import { useTextScale } from '../../hooks/useLayout';
import { radius, themedStyles, type } from '../../theme';
import { IconButton } from './Button';
import { Field } from './Field';
import { Row } from './Layout';
import { Text } from './Text';
import { Input } from './TextField';

/** A whole number, typed or stepped. While what is typed isn't a number, the value is NaN. */
export const Stepper = ({ label, hint, error, value, onChange, min, max, step = 1 }) => {
  const styles = useStyles();
  const scale = useTextScale();
  const [typed, setTyped] = useState('');
  const stepBy = (by) => onChange(Math.min(max, Math.max(min, (value || 0) + by)));
  const retype = (text) => {
    setTyped(text);
    onChange(readPoints(text) ?? NaN);
  };
  return (
    <Field hint={hint} error={error}>
      <Row wrap spread>
        <Text variant="strong" style={[styles.label, { flexBasis: 100 * scale }]}>
          {label}
        </Text>
        <Row gap="xs">
          <IconButton
            icon={MinusSignIcon}
            label={`Decrease ${label}`}
            disabled={value <= min}
            onPress={() => stepBy(-step)}
            style={styles.step}
          />
          <Input
            aria-label={label}
            value={Number.isNaN(value) ? typed : String(value)}
            onChangeText={retype}
            inputMode={min < 0 ? 'text' : 'numeric'}
            invalid={Boolean(error)}
            selectTextOnFocus
            style={{ width: 68 * scale }}
            textStyle={styles.figure}
          />
          <IconButton
            icon={PlusSignIcon}
            label={`Increase ${label}`}
            disabled={value >= max}
            onPress={() => stepBy(step)}
            style={styles.step}
          />
        </Row>
      </Row>
    </Field>
  );
};

const useStyles = themedStyles((theme) => ({
  label: { flexGrow: 1, flexShrink: 1 },
  step: { height: 50, width: 48, borderRadius: radius.control, backgroundColor: theme.fill },
  figure: { ...type.heading, textAlign: 'center', paddingHorizontal: 0 },
}));
