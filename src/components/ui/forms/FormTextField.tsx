import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { ControlledProps } from './ControlledProps';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues>
  extends ControlledProps<Values>, Omit<TextFieldProps, 'value' | 'error' | 'ref'> {
  /** The field's entry in `fieldLimits`. */
  limits?: { minLength?: number; maxLength?: number };
  /** Makes the field required; shown when it is blank. */
  requiredMessage?: string;
  /** Returns the error message for invalid text. */
  validate?: (text: string, values: Values) => string | undefined;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  limits: { minLength = 0, maxLength = Infinity } = {},
  requiredMessage,
  validate,
  onChangeText,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });

  function validateText(text: string, values: Values): string | undefined {
    if (requiredMessage && text.trim() === '') {
      return requiredMessage;
    }
    if (text.length < minLength) {
      return `Use at least ${minLength} characters.`;
    }
    if (text.length > maxLength) {
      return `Use at most ${maxLength} characters.`;
    }
    return validate?.(text, values);
  }

  function handleChangeText(text: string): void {
    field.onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
      {...textFieldProps}
    />
  );
}
