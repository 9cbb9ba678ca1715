import { Badge, Group } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Invoice, InvoiceLine } from '../../../../../src/api/schema';
import { formatMinutes } from '../../../../../src/domain/formatMinutes';
import { formatDecimal } from '../../../../../src/domain/numbers';
import { DialogButton, LocalTable, type Column } from '../../../components';
import { useFormatters } from '../../../hooks';
import { InvoiceTotals } from './InvoiceTotals';
import { LINE_ACTIONS_WIDTH, LineActions } from './LineActions';
import { LineDialog } from './LineDialog';

interface Props {
  invoice: Invoice;
}

export function InvoiceLineTable({ invoice }: Props): ReactNode {
  const { formatMoney } = useFormatters();

  return (
    <LocalTable
      title="Lines"
      columns={buildColumns(invoice, formatMoney)}
      rows={invoice.lines}
      emptyMessage="There is nothing to charge yet. Add a line."
      actions={
        invoice.status === 'draft' && (
          <DialogButton label="Add line" size="compact-sm" leftSection={<Plus size={16} />}>
            {onClose => <LineDialog invoiceId={invoice.id} onClose={onClose} />}
          </DialogButton>
        )
      }
      footer={<InvoiceTotals invoice={invoice} />}
    />
  );
}

function buildColumns(
  invoice: Invoice,
  formatMoney: (cents: number) => string,
): Column<InvoiceLine>[] {
  const isDraft = invoice.status === 'draft';
  const columns: Column<InvoiceLine>[] = [
    {
      header: 'Description',
      width: '45%',
      getValue: line => line.description,
      render: line => (
        <Group gap={6}>
          {line.description}
          {line.recordedMinutes !== null && line.recordedMinutes !== line.quantity && (
            <Badge color="gray">{formatMinutes(line.recordedMinutes)} recorded</Badge>
          )}
          {isDraft && line.hasLongEntry && <Badge color="yellow">Entry over 10 hours</Badge>}
        </Group>
      ),
    },
    {
      header: 'Quantity',
      getValue: line =>
        line.kind === 'labor'
          ? formatMinutes(line.quantity)
          : `${formatDecimal(line.quantity)} ${line.unit}`.trim(),
    },
    { header: 'Taxable', getValue: line => (line.isTaxable ? 'Yes' : 'No') },
    {
      header: 'Price',
      format: 'money',
      getValue: line => line.unitPriceCents,
      render: ({ kind, unitPriceCents }) =>
        unitPriceCents === null ? (
          <Badge color="red">No price</Badge>
        ) : (
          formatMoney(unitPriceCents) + (kind === 'labor' ? '/h' : '')
        ),
    },
    { header: 'Amount', format: 'money', getValue: line => line.amountCents },
  ];
  if (isDraft) {
    columns.push({
      header: 'Actions',
      width: LINE_ACTIONS_WIDTH,
      render: line => <LineActions invoiceId={invoice.id} line={line} />,
    });
  }
  return columns;
}
