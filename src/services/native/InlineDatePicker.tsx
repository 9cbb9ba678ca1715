import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { theme } from '../../theme';
import type { DatePickerProps } from '../DatePicker';

/** The iOS date picker. */
export function InlineDatePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      display="inline"
      mode={mode}
      value={value}
      accentColor={theme.colors.primary}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
