import type { ReactNode } from 'react';
import type { BillableJob, NonBillableType } from '../../../../../src/api/schema';
import { DialogButton } from '../../../components';
import { NonBillableDialog } from './NonBillableDialog';

const BILLING_TYPES: NonBillableType[] = ['internal', 'warranty'];

interface Props {
  jobs: BillableJob[];
  onMarked(): void;
}

export function NonBillableActions({ jobs, onMarked }: Props): ReactNode {
  return BILLING_TYPES.map(billingType => (
    <DialogButton key={billingType} label={`Mark ${billingType}`} size="compact-sm">
      {onClose => (
        <NonBillableDialog
          jobs={jobs}
          billingType={billingType}
          onMarked={onMarked}
          onClose={onClose}
        />
      )}
    </DialogButton>
  ));
}
