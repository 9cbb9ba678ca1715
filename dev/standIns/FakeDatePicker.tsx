import { format, isValid, parse } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { DatePickerProps } from '../../src/services/DatePicker';

const PATTERNS = { date: 'yyyy-MM-dd', datetime: 'yyyy-MM-dd HH:mm' };

/** Takes a typed date, such as `2027-03-15` or `2027-03-15 14:30`. Enter closes it. */
export function FakeDatePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const pattern = PATTERNS[mode];

  function handleChangeText(text: string): void {
    const date = parse(text, pattern, value);
    if (text.length === pattern.length && isValid(date)) {
      onChange(date);
    }
  }

  return (
    <TextInput
      aria-label={accessibilityLabel}
      defaultValue={format(value, pattern)}
      placeholder={pattern}
      autoFocus
      onChangeText={handleChangeText}
      onSubmitEditing={onClose}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    height: 48,
    paddingHorizontal: 14,
    borderRadius: 12,
    fontSize: 16,
    backgroundColor: 'white',
  },
});
