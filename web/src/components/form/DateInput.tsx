import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

export interface DateInputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  value?: string | null;
  onChange(value: string | null): void;
}

/** Edits a `yyyy-MM-dd` date with the browser's own picker. */
export function DateInput({ value, onChange, ...inputProps }: DateInputProps): ReactNode {
  return (
    <TextInput
      type="date"
      min="1900-01-01"
      max="2999-12-31"
      {...inputProps}
      value={value ?? ''}
      onChange={event => onChange(event.currentTarget.value || null)}
    />
  );
}
