import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { dayOf, formatDay } from '../../domain/dates.js';
import { useTheme } from '../../theme';
import { Button } from './Button';
import { Field } from './Field';

export const DateField = ({ label, value, onChange, error }) => {
  const theme = useTheme();
  const [picking, setPicking] = useState(false);
  const pick = (_event, date) => {
    setPicking(false);
    onChange(dayOf(date));
  };
  return (
    <Field label={label} error={error}>
      <Button
        variant="outline"
        icon={Calendar03Icon}
        label={formatDay(value, 'EEEE, MMMM d, yyyy')}
        onPress={() => setPicking(!picking)}
      />
      {picking && (
        <DateTimePicker
          mode="date"
          value={parseISO(value)}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant={theme.name}
          accentColor={theme.green}
          onValueChange={pick}
          onDismiss={() => setPicking(false)}
        />
      )}
    </Field>
  );
};
