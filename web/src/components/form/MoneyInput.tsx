import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormatters } from '../../hooks';
import { DecimalInput, type DecimalInputProps } from './DecimalInput';

/** Edits integer cents as an amount in the company's currency. */
export function MoneyInput({
  value = null,
  onChange,
  ...inputProps
}: DecimalInputProps): ReactNode {
  const { currencySymbol } = useFormatters();

  return (
    <DecimalInput
      {...inputProps}
      minFractionDigits={2}
      maxFractionDigits={2}
      leftSection={<Text c="dimmed">{currencySymbol}</Text>}
      leftSectionPointerEvents="none"
      value={value === null ? null : value / 100}
      onChange={amount => onChange(amount === null ? null : Math.round(amount * 100))}
    />
  );
}
