import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** Called when a picker that is a system dialog closes. An inline picker never calls it. */
  onClose: () => void;
}

/** Visible while mounted: inline on iOS, a system dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
