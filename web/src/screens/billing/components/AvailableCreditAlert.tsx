import { Alert, Button, Group } from '@mantine/core';
import { Banknote } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Invoice } from '../../../../../src/api/schema';
import { useApiQuery, useFormatters, useOperation } from '../../../hooks';

interface Props {
  invoice: Invoice;
}

export function AvailableCreditAlert({ invoice }: Props): ReactNode {
  const { formatMoney } = useFormatters();
  const applyCredit = useOperation('applyCredit');
  const { data: balance } = useApiQuery('/customers/{id}/balance', { id: invoice.customerId });
  if (!balance?.availableCreditCents) {
    return null;
  }
  const amountCents = Math.min(balance.availableCreditCents, invoice.balanceCents);

  return (
    <Alert color="green" icon={<Banknote size={18} />}>
      <Group justify="space-between" wrap="nowrap">
        This customer has {formatMoney(balance.availableCreditCents)} in credit.
        <Button
          size="compact-sm"
          loading={applyCredit.isPending}
          onClick={() =>
            applyCredit.trySend(
              { invoiceId: invoice.id, amountCents },
              { successMessage: 'Credit applied' },
            )
          }
        >
          Apply {formatMoney(amountCents)}
        </Button>
      </Group>
    </Alert>
  );
}
