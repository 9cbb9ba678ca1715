import type { FormErrors } from '@mantine/form';
import { REQUIRED_FIELD_MESSAGE } from '../../errors/describeError';

interface BoundInput {
  path: string;
  element: HTMLElement;
}

/** Returns the inputs that `form.getInputProps` has bound, in document order. */
export function findInputs(formElement: HTMLFormElement): BoundInput[] {
  return [...formElement.querySelectorAll<HTMLElement>('[data-path]')].map(element => ({
    path: element.dataset.path!,
    element,
  }));
}

/** Applies each input's own constraints: `required`, `min`, `max`, `type` and custom validity. */
export function collectInputErrors(formElement: HTMLFormElement): FormErrors {
  const errors: FormErrors = {};
  for (const { path, element } of findInputs(formElement)) {
    const isTextControl =
      element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement;
    if (!isTextControl || element.disabled) {
      continue;
    }
    // Browsers accept whitespace for `required`, and skip the read-only input of a Select.
    if (element.required && element.value.trim() === '' && !element.validity.badInput) {
      errors[path] = REQUIRED_FIELD_MESSAGE;
    } else if (element.validationMessage) {
      errors[path] = element.validationMessage;
    }
  }
  return errors;
}
