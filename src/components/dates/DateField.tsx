import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { startOfHour } from 'date-fns/startOfHour';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks';
import type { DatePickerProps } from '../../services/DatePicker';
import { theme } from '../../theme';
import { AppText, Button, Field, Icon, IconButton, inputStyles, Touchable } from '../ui';

const DATE_PATTERNS = { date: 'PP', datetime: 'PPp' };

interface Props {
  label: string;
  mode: DatePickerProps['mode'];
  value: Date | null;
  /** Receives null only when `isClearable` is set. */
  onChange: (value: Date | null) => void;
  error?: string;
  isClearable?: boolean;
}

export function DateField({
  label,
  mode,
  value,
  onChange,
  error,
  isClearable,
}: Props): ReactElement {
  const { clock, DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = value ? format(value, DATE_PATTERNS[mode]) : 'Not set';
  const pickerValue = value ?? getDefaultValue(mode, clock.getTime());

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function commitValue(committedValue: Date | null): void {
    onChange(committedValue);
    setIsPickerOpen(false);
  }

  return (
    <Field label={label} error={error}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}: ${valueText}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          style={[inputStyles.box, styles.row, styles.fill, !!error && inputStyles.invalid]}
        >
          <AppText color={value ? 'text' : 'textSecondary'} style={styles.fill}>
            {valueText}
          </AppText>
          <Icon icon={Calendar} />
        </Touchable>
        {isClearable && value && (
          <IconButton icon={X} label={`Clear ${label}`} onPress={() => commitValue(null)} />
        )}
      </View>
      {isPickerOpen && (
        <>
          <DatePicker
            mode={mode}
            value={pickerValue}
            accessibilityLabel={label}
            onChange={onChange}
            onClose={() => setIsPickerOpen(false)}
          />
          {/* An inline picker reports no change when the user accepts its initial value. */}
          <Button variant="secondary" label="Done" onPress={() => commitValue(pickerValue)} />
        </>
      )}
    </Field>
  );
}

function getDefaultValue(mode: Props['mode'], time: number): Date {
  return mode === 'date' ? new Date(time) : startOfHour(addHours(time, 1));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
  fill: { flex: 1 },
});
