import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../DatePicker';

/** The Android date picker. Android has no combined dialog, so `datetime` opens two in sequence. */
export function DialogDatePicker({ mode, value, onChange, onClose }: DatePickerProps): null {
  const pickValue = useEffectEvent(async () => {
    const date = await openDialog('date', value);
    return date && mode === 'datetime' ? openDialog('time', date) : date;
  });
  const reportValue = useEffectEvent((pickedValue: Date | null) => {
    if (pickedValue) {
      onChange(pickedValue);
    }
    onClose();
  });

  useEffect(() => {
    pickValue().then(pickedValue => reportValue(pickedValue));
  }, []);
  return null;
}

/** Resolves to null when the user dismisses the dialog. */
function openDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );
}
