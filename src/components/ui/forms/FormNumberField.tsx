import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { formatDecimal, parseDecimal } from '../../../domain/numbers';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

interface Props<Values extends FieldValues> extends Omit<FormTextFieldProps<Values>, 'limits'> {
  /** The field's entry in `fieldLimits`. */
  limits: { minimum: number; maximum: number };
}

/** The form value is the typed text. Convert it with `parseDecimal` on submit. */
export function FormNumberField<Values extends FieldValues>({
  limits: { minimum, maximum },
  validate,
  ...fieldProps
}: Props<Values>): ReactElement {
  function validateNumber(text: string, values: Values): string | undefined {
    const number = parseDecimal(text);
    const isInRange = number !== null && number >= minimum && number <= maximum;
    if (text.trim() !== '' && !isInRange) {
      return `Enter a number from ${formatDecimal(minimum)} to ${formatDecimal(maximum)}.`;
    }
    return validate?.(text, values);
  }

  return <FormTextField inputMode="decimal" validate={validateNumber} {...fieldProps} />;
}
