import { Button, Group, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { BillableJob } from '../../../../../src/api/schema';
import { CustomerPicker, FormDialog } from '../../../components';
import { useNewId, useOperation } from '../../../hooks';
import { needsCustomer, needsDamageAmount, type DraftValues } from '../draftValues';
import { DamageFields } from './DamageFields';

interface Props {
  job: BillableJob;
  invoiceId: string;
  onDrafted(): void;
  onClose(): void;
}

/** Asks for what one click cannot decide: an unknown customer, or the charge for damage. */
export function DraftDialog({ job, invoiceId, onDrafted, onClose }: Props): ReactNode {
  const newCustomerId = useNewId();
  const saveCustomer = useOperation('saveCustomer');
  const draftInvoice = useOperation('draftInvoice');
  const form = useForm<DraftValues>({
    initialValues: { customerId: job.customerId, damageDecision: null, damageAmountCents: null },
    validate: {
      damageDecision: decision =>
        job.hasUndecidedDamage && !decision ? 'Choose what to bill' : null,
    },
  });

  async function addCustomer(): Promise<void> {
    if (await saveCustomer.trySend({ id: newCustomerId, name: job.customerName })) {
      form.setFieldValue('customerId', newCustomerId);
    }
  }

  async function submitDraft({
    customerId,
    damageDecision,
    damageAmountCents,
  }: DraftValues): Promise<void> {
    await draftInvoice.send({
      invoiceId,
      jobId: job.id,
      customerId: customerId ?? undefined,
      damageDecision: damageDecision ?? undefined,
      damageAmountCents: needsDamageAmount(damageDecision) ? damageAmountCents! : undefined,
    });
    onDrafted();
  }

  return (
    <FormDialog
      title={`Bill ${job.jobTitle}`}
      submitLabel={job.draftInvoiceId ? 'Add to draft' : 'Draft invoice'}
      form={form}
      onSubmit={submitDraft}
      onClose={onClose}
    >
      {!job.draftInvoiceId && (
        <CustomerPicker label="Bill to" required {...form.getInputProps('customerId')} />
      )}
      {needsCustomer(job) && job.customerName && !form.values.customerId && (
        <Group gap="xs" justify="space-between">
          <Text c="dimmed" flex={1}>
            “{job.customerName}” is not in your customer list.
          </Text>
          <Button
            variant="light"
            size="compact-sm"
            loading={saveCustomer.isPending}
            onClick={addCustomer}
          >
            Add as a customer
          </Button>
        </Group>
      )}
      {job.hasUndecidedDamage && <DamageFields job={job} form={form} />}
    </FormDialog>
  );
}
