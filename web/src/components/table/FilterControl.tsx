import { Select, type ComboboxItem } from '@mantine/core';
import type { ComponentType, ReactNode } from 'react';

interface FilterInputProps {
  'aria-label': string;
  placeholder: string;
  w: number;
  value: string | null;
  onChange(value: string | null): void;
}

/** One query parameter, chosen from `options` or with an `input` such as CustomerPicker or DateInput. */
export type Filter = {
  param: string;
  label: string;
  /** Applies while the URL has no value, so the filter cannot be cleared. */
  defaultValue?: string;
} & ({ options: ComboboxItem[] } | { input: ComponentType<FilterInputProps> });

interface Props {
  filter: Filter;
  value: string | null;
  onChange(value: string | null): void;
}

export function FilterControl({ filter, value, onChange }: Props): ReactNode {
  const inputProps = { 'aria-label': filter.label, placeholder: filter.label, value, onChange };

  return 'options' in filter ? (
    <Select
      {...inputProps}
      w={150}
      data={filter.options}
      clearable={filter.defaultValue === undefined}
      comboboxProps={{ width: 200, position: 'bottom-start' }}
    />
  ) : (
    <filter.input {...inputProps} w={170} />
  );
}
