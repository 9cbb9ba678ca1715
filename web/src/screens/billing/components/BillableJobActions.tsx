import { Button, Group, Menu } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import type { BillableJob, BillingType } from '../../../../../src/api/schema';
import { ActionMenu } from '../../../components';
import { useNewId, useOperation } from '../../../hooks';
import { needsCustomer } from '../draftValues';
import { DraftDialog } from './DraftDialog';
import { NonBillableDialog } from './NonBillableDialog';

interface Props {
  job: BillableJob;
}

/** The default decision is a button, and the other two are in a menu. */
export function BillableJobActions({ job }: Props): ReactNode {
  const navigate = useNavigate();
  const newId = useNewId();
  const draftInvoice = useOperation('draftInvoice');
  const [dialogType, setDialogType] = useState<BillingType | null>(null);
  const invoiceId = job.draftInvoiceId ?? newId;
  const actionLabels: Record<BillingType, string> = {
    customer: job.draftInvoiceId ? 'Add to draft' : 'Draft invoice',
    internal: 'Mark internal',
    warranty: 'Mark warranty',
  };
  const otherTypes = (Object.keys(actionLabels) as BillingType[]).filter(
    billingType => billingType !== job.defaultBillingType,
  );
  const closeDialog = (): void => setDialogType(null);

  function openDraft(): void {
    navigate(`/invoices/${invoiceId}`);
  }

  async function chooseBillingType(billingType: BillingType): Promise<void> {
    if (billingType !== 'customer' || job.hasUndecidedDamage || needsCustomer(job)) {
      setDialogType(billingType);
    } else if (await draftInvoice.trySend({ invoiceId, jobId: job.id })) {
      openDraft();
    }
  }

  return (
    <Group gap={4} justify="flex-end" wrap="nowrap">
      <Button
        variant={job.defaultBillingType === 'customer' ? 'light' : 'default'}
        size="compact-sm"
        miw={108}
        loading={draftInvoice.isPending}
        onClick={() => chooseBillingType(job.defaultBillingType)}
      >
        {actionLabels[job.defaultBillingType]}
      </Button>
      <ActionMenu label={`Other billing choices for ${job.jobTitle}`}>
        {otherTypes.map(billingType => (
          <Menu.Item key={billingType} onClick={() => chooseBillingType(billingType)}>
            {actionLabels[billingType]}
          </Menu.Item>
        ))}
      </ActionMenu>
      {dialogType === 'customer' && (
        <DraftDialog job={job} invoiceId={invoiceId} onDrafted={openDraft} onClose={closeDialog} />
      )}
      {dialogType && dialogType !== 'customer' && (
        <NonBillableDialog jobs={[job]} billingType={dialogType} onClose={closeDialog} />
      )}
    </Group>
  );
}
