import { Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Invoice } from '../../../../../src/api/schema';
import { useFormatters } from '../../../hooks';
import { LINE_ACTIONS_WIDTH } from './LineActions';

interface Props {
  invoice: Invoice;
}

export function InvoiceTotals({ invoice }: Props): ReactNode {
  const { formatMoney } = useFormatters();
  const isDraft = invoice.status === 'draft';
  const totals = [
    { label: 'Subtotal', cents: invoice.subtotalCents },
    { label: `Tax (${invoice.taxRatePercent}%)`, cents: invoice.taxCents },
    { label: 'Total', cents: invoice.totalCents, isEmphasized: true },
  ];
  if (!isDraft) {
    totals.push({ label: 'Balance due', cents: invoice.balanceCents, isEmphasized: true });
  }

  return (
    <Stack
      role="group"
      aria-label="Totals"
      gap={4}
      w={260}
      ml="auto"
      mr={isDraft ? LINE_ACTIONS_WIDTH : 0}
    >
      {totals.map(({ label, cents, isEmphasized }) => (
        <Group
          key={label}
          justify="space-between"
          fw={isEmphasized ? 700 : undefined}
          fz={isEmphasized ? 'md' : 'sm'}
        >
          <span>{label}</span> <span>{formatMoney(cents)}</span>
        </Group>
      ))}
    </Stack>
  );
}
