import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button, type ButtonVariant } from '../Button';
import { BottomSheet } from '../modals/BottomSheet';
import { useCurrentModal } from '../modals/modalContexts';
import { useRunAction } from '../useRunAction';

interface Props<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  title: string;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  successMessage: string;
  /** Runs after validation. Resolving to false keeps the sheet open without saving. */
  confirmSubmit?: (values: Values) => Promise<boolean>;
  /** The sheet closes when this resolves, and keeps its values when this rejects. */
  onSubmit: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

export function FormSheet<Values extends FieldValues>({
  form,
  title,
  submitLabel,
  submitVariant,
  successMessage,
  confirmSubmit,
  onSubmit,
  children,
}: Props<Values>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const { closeModal } = useCurrentModal();
  const runAction = useRunAction();

  const submitForm = form.handleSubmit(async values => {
    if (confirmSubmit && !(await confirmSubmit(values))) {
      return;
    }
    if (await runAction(() => onSubmit(values), successMessage)) {
      closeModal();
    }
  });

  return (
    <BottomSheet
      title={title}
      hasUnsavedChanges={isDirty}
      footer={<Button label={submitLabel} variant={submitVariant} onPress={submitForm} />}
    >
      {children}
    </BottomSheet>
  );
}
