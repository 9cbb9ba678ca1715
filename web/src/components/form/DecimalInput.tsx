import { TextInput, type TextInputProps } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { parseDecimal } from '../../../../src/domain/numbers';
import { validateDecimal, type DecimalLimits } from './validateDecimal';

export interface DecimalInputProps
  extends Omit<TextInputProps, 'value' | 'onChange' | 'min' | 'max'>, Partial<DecimalLimits> {
  value?: number | null;
  minFractionDigits?: number;
  onChange(value: number | null): void;
}

/**
 * Accepts either decimal separator, and shows on blur how the text was read. Text that is not a
 * valid number stays on screen and stops the enclosing Form from submitting.
 */
export function DecimalInput({
  value = null,
  min = 0,
  max = Infinity,
  minFractionDigits = 0,
  maxFractionDigits = 2,
  onChange,
  onBlur,
  ...inputProps
}: DecimalInputProps): ReactNode {
  const [draft, setDraft] = useState<string | null>(null);
  const formattedValue = value?.toLocaleString('en-US', {
    useGrouping: false,
    minimumFractionDigits: minFractionDigits,
    maximumFractionDigits: maxFractionDigits,
  });
  const limits = { min, max, maxFractionDigits };
  const parseValidText = (typedText: string): number | null =>
    validateDecimal(typedText, limits) ? null : parseDecimal(typedText);
  // A value that the draft did not produce was set by the parent, and replaces the draft.
  const text = draft !== null && parseValidText(draft) === value ? draft : (formattedValue ?? '');
  const validationMessage = validateDecimal(text, limits);

  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      {...inputProps}
      ref={input => input?.setCustomValidity(validationMessage)}
      value={text}
      onChange={event => {
        setDraft(event.currentTarget.value);
        onChange(parseValidText(event.currentTarget.value));
      }}
      onBlur={event => {
        if (!validationMessage) {
          setDraft(null);
        }
        onBlur?.(event);
      }}
    />
  );
}
