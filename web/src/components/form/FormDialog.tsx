import { Button, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Dialog, type DialogProps } from '../ui/Dialog';
import { Form, type FormProps } from './Form';
import { NavigationGuard } from './NavigationGuard';

export interface FormDialogProps<Values> extends DialogProps, Omit<FormProps<Values>, 'footer'> {
  submitLabel: string;
  isDestructive?: boolean;
}

/** Closes after `onSubmit` resolves, and asks before it discards edits. */
export function FormDialog<Values>({
  title,
  size,
  form,
  submitLabel,
  isDestructive,
  onSubmit,
  onClose,
  children,
}: FormDialogProps<Values>): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (form.submitting) {
      return;
    }
    if (form.isDirty()) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  async function submitAndClose(values: Values): Promise<void> {
    setIsConfirmingDiscard(false);
    await onSubmit(values);
    onClose();
  }

  const footer = isConfirmingDiscard ? (
    <Group key="discard" gap="xs" mt="xs">
      <Text role="alert" fw={700} flex={1}>
        Discard your changes?
      </Text>
      <Button variant="default" autoFocus onClick={() => setIsConfirmingDiscard(false)}>
        Keep editing
      </Button>
      <Button color="red" onClick={onClose}>
        Discard
      </Button>
    </Group>
  ) : (
    <Group key="submit" gap="xs" mt="xs" justify="flex-end">
      <Button variant="default" onClick={requestClose}>
        {isDestructive ? 'Go back' : 'Cancel'}
      </Button>
      <Button type="submit" color={isDestructive ? 'red' : undefined} loading={form.submitting}>
        {submitLabel}
      </Button>
    </Group>
  );

  return (
    <Dialog title={title} size={size} onClose={requestClose}>
      <Form form={form} onSubmit={submitAndClose} footer={footer}>
        {children}
      </Form>
      {form.isDirty() && !form.submitting && <NavigationGuard message="Discard your changes?" />}
    </Dialog>
  );
}
