import type { UseFormReturnType } from '@mantine/form';

/** Returns only the edited fields, so that saving keeps what another user has changed meanwhile. */
export function getEditedValues<Values extends object>(
  form: UseFormReturnType<Values>,
): Partial<Values> {
  const initialValues = form.getInitialValues();
  const editedEntries = Object.entries(form.getValues()).filter(
    ([field, value]) => value !== initialValues[field as keyof Values],
  );
  return Object.fromEntries(editedEntries) as Partial<Values>;
}
