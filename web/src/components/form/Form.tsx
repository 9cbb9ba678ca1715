import { Alert, Stack } from '@mantine/core';
import type { FormErrors, UseFormReturnType } from '@mantine/form';
import { CircleAlert } from 'lucide-react';
import { useState, type KeyboardEvent, type ReactNode, type SyntheticEvent } from 'react';
import { getApiError } from '../../../../src/api/errors';
import { describeError, describeFieldError } from '../../errors/describeError';
import { collectInputErrors, findInputs } from './inputErrors';

export interface FormProps<Values> {
  form: UseFormReturnType<Values>;
  /** A rejection is shown beside the input that the server's `field` names, or else above the footer. */
  onSubmit(values: Values): Promise<unknown>;
  footer: ReactNode;
  children?: ReactNode;
}

export function Form<Values>({ form, onSubmit, footer, children }: FormProps<Values>): ReactNode {
  const [errorMessage, setErrorMessage] = useState('');

  function showFieldErrors(formElement: HTMLFormElement, errors: FormErrors): void {
    form.setErrors(errors);
    findInputs(formElement)
      .find(({ path }) => path in errors)
      ?.element.focus();
  }

  function showRequestError(formElement: HTMLFormElement, error: unknown): void {
    const input = findInputs(formElement).find(({ path }) => path === getApiError(error)?.field);
    if (input) {
      showFieldErrors(formElement, { [input.path]: describeFieldError(error) });
    } else {
      setErrorMessage(describeError(error));
    }
  }

  async function handleSubmit(event: SyntheticEvent<HTMLFormElement>): Promise<void> {
    event.preventDefault();
    // React bubbles events out of portals, so a dialog's submit would reach the form that opened it.
    event.stopPropagation();
    if (form.submitting) {
      return;
    }
    setErrorMessage('');
    const formElement = event.currentTarget;
    const errors = { ...collectInputErrors(formElement), ...(await form.validate()).errors };
    if (Object.keys(errors).length > 0) {
      showFieldErrors(formElement, errors);
      return;
    }

    form.setSubmitting(true);
    try {
      const values = form.getValues();
      await onSubmit(values);
      form.resetDirty(values);
    } catch (error) {
      showRequestError(formElement, error);
    } finally {
      form.setSubmitting(false);
    }
  }

  return (
    <form noValidate onSubmit={handleSubmit} onKeyDown={preventSubmitFromOpenSelect}>
      <Stack gap="md">
        {children}
        {errorMessage && (
          <Alert color="red" icon={<CircleAlert size={18} />}>
            {errorMessage}
          </Alert>
        )}
        {footer}
      </Stack>
    </form>
  );
}

/** A Select's search text is not its value, so Enter would submit the previous choice. */
function preventSubmitFromOpenSelect(event: KeyboardEvent): void {
  const isOpenSelect = (event.target as Element).matches(
    '.mantine-Select-input[aria-expanded=true]',
  );
  if (event.key === 'Enter' && isOpenSelect) {
    event.preventDefault();
  }
}
