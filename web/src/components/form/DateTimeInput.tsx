import { useState, type ReactNode } from 'react';
import { useFormatters } from '../../hooks';
import { DateInput, type DateInputProps } from './DateInput';

/** Edits an instant as wall-clock time in the company's time zone, whatever the browser's is. */
export function DateTimeInput({ value, onChange, ...inputProps }: DateInputProps): ReactNode {
  const { formatInTimeZone, parseLocalTime } = useFormatters();
  // A half-typed year does not survive the conversion to an instant and back.
  const [draft, setDraft] = useState<{ localTime: string | null; instant: string | null }>();

  function handleChange(localTime: string | null): void {
    const instant = localTime && parseLocalTime(localTime);
    setDraft({ localTime, instant });
    onChange(instant);
  }

  return (
    <DateInput
      {...inputProps}
      type="datetime-local"
      min="1900-01-01T00:00"
      max="2999-12-31T23:59"
      value={
        draft && draft.instant === value
          ? draft.localTime
          : value && formatInTimeZone(value, "yyyy-MM-dd'T'HH:mm")
      }
      onChange={handleChange}
    />
  );
}
