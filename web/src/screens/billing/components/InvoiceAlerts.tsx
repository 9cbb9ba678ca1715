import { Alert, Group } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Invoice } from '../../../../../src/api/schema';
import { useApiQuery, useFormatters } from '../../../hooks';
import { formatCount } from '../../../utils/formatters';
import { formatUnbilledWork } from '../labels';
import { AvailableCreditAlert } from './AvailableCreditAlert';
import { BillableJobActions } from './BillableJobActions';
import { MissingAddressAlert } from './MissingAddressAlert';

interface Props {
  invoice: Invoice;
}

export function InvoiceAlerts({ invoice }: Props): ReactNode {
  const { formatDate } = useFormatters();
  const billableJob = useApiQuery('/jobs/{id}/billing', { id: invoice.jobId }).data?.billableJob;
  const unpricedLineCount = invoice.lines.filter(line => line.unitPriceCents === null).length;
  const warningProps = { color: 'yellow', icon: <TriangleAlert size={18} /> };

  if (invoice.voidDate) {
    return (
      <Alert color="red">
        Voided on {formatDate(invoice.voidDate)}: {invoice.voidReason}
      </Alert>
    );
  }
  return (
    <>
      {invoice.status === 'draft' && <MissingAddressAlert />}
      {unpricedLineCount > 0 && (
        <Alert {...warningProps}>
          Set a price on {formatCount(unpricedLineCount, 'line')} before issuing this invoice.
        </Alert>
      )}
      {invoice.isWorkCorrected && (
        <Alert {...warningProps}>
          Labor or parts on the job were corrected after this invoice was drafted. Check the lines
          against the job.
        </Alert>
      )}
      {billableJob && (
        <Alert {...warningProps}>
          <Group justify="space-between" wrap="nowrap">
            Not on this invoice: {formatUnbilledWork(billableJob) || 'damage'}, recorded on the job
            since it was drafted.
            <BillableJobActions job={billableJob} />
          </Group>
        </Alert>
      )}
      {invoice.balanceCents > 0 && <AvailableCreditAlert invoice={invoice} />}
    </>
  );
}
