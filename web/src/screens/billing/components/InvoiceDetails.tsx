import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Invoice } from '../../../../../src/api/schema';
import { DialogButton, FieldGrid, RecordLink, Section } from '../../../components';
import { useFormatters } from '../../../hooks';
import { formatCount } from '../../../utils/formatters';
import { formatPaymentTerms } from '../../customers/paymentTerms';
import { DraftDetailsDialog } from './DraftDetailsDialog';

interface Props {
  invoice: Invoice;
}

export function InvoiceDetails({ invoice }: Props): ReactNode {
  const { formatDate, formatDateTime } = useFormatters();
  const fields = [
    {
      label: 'Bill to',
      value: (
        <>
          <RecordLink to={`/customers/${invoice.customerId}`}>{invoice.customerName}</RecordLink>
          <Text>{invoice.customerAddress}</Text>
        </>
      ),
    },
    {
      label: 'Job',
      value: <RecordLink to={`/jobs/${invoice.jobId}`}>{invoice.jobTitle}</RecordLink>,
    },
    { label: 'PO or contract', value: invoice.customerReference },
    { label: 'Issued', value: invoice.issueDate && formatDate(invoice.issueDate) },
    invoice.dueDate
      ? { label: 'Due', value: formatDate(invoice.dueDate) }
      : { label: 'Terms', value: formatPaymentTerms(invoice.paymentTermsDays) },
    {
      label: 'In the PDF',
      value: invoice.damagePhotoCount > 0 && formatCount(invoice.damagePhotoCount, 'damage photo'),
    },
    { label: 'Machine', value: invoice.machineTitle, isFullWidth: true },
    { label: 'Work performed', value: invoice.note, isFullWidth: true },
    {
      label: 'Emailed to',
      value: invoice.emails
        .map(email => `${email.recipient} on ${formatDateTime(email.queuedAt)}`)
        .join('\n'),
      isFullWidth: true,
    },
  ];

  return (
    <Section
      title="Details"
      actions={
        invoice.status === 'draft' && (
          <DialogButton label="Edit details" size="compact-sm">
            {onClose => <DraftDetailsDialog draft={invoice} onClose={onClose} />}
          </DialogButton>
        )
      }
    >
      <FieldGrid fields={fields.filter(field => field.value)} />
    </Section>
  );
}
