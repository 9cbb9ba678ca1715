import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../../../domain/errorMessages';
import { Banner } from '../Banner';
import { Button, type ButtonVariant } from '../Button';
import { BottomSheet } from '../modals/BottomSheet';
import { useCurrentModal } from '../modals/modalContexts';
import { useToast } from '../ToastProvider';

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
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const { closeModal } = useCurrentModal();
  const showToast = useToast();

  const submitForm = form.handleSubmit(async values => {
    if (confirmSubmit && !(await confirmSubmit(values))) {
      return;
    }
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
      return;
    }
    showToast(successMessage);
    closeModal();
  });

  return (
    <BottomSheet
      title={title}
      hasUnsavedChanges={isDirty}
      footer={
        <>
          {!!errors.root?.message && (
            <Banner tone="danger" icon={CircleAlert} title={errors.root.message} />
          )}
          <Button
            label={submitLabel}
            variant={submitVariant}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
    </BottomSheet>
  );
}
