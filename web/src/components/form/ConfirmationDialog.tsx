import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { FormDialog, type FormDialogProps } from './FormDialog';

/** A FormDialog without inputs. */
export function ConfirmationDialog(props: Omit<FormDialogProps<object>, 'form'>): ReactNode {
  const form = useForm<object>({ initialValues: {} });
  return <FormDialog {...props} form={form} />;
}
