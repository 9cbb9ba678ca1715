import { Badge, type MantineColor } from '@mantine/core';
import type { ReactNode } from 'react';
import type { InvoiceStatus } from '../../../../../src/api/schema';
import { INVOICE_STATUS_LABELS } from '../labels';

const STATUS_COLORS: Record<InvoiceStatus, MantineColor> = {
  draft: 'yellow',
  open: 'blue',
  overdue: 'red',
  paid: 'green',
  void: 'gray',
};

interface Props {
  status: InvoiceStatus;
}

export function InvoiceStatusBadge({ status }: Props): ReactNode {
  return <Badge color={STATUS_COLORS[status]}>{INVOICE_STATUS_LABELS[status]}</Badge>;
}
