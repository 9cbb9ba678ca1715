import { Button, Checkbox, Group, Stack, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { MoneyInput, QueryView } from '../../../components';
import { useApiQuery, useFormatters } from '../../../hooks';
import { formatCount } from '../../../utils/formatters';
import { formatInvoiceTitle } from '../labels';
import type { PaymentValues } from '../paymentValues';

interface Props {
  customerId: string;
  form: UseFormReturnType<PaymentValues>;
}

export function AllocationFields({ customerId, form }: Props): ReactNode {
  const { formatDate, formatMoney } = useFormatters();
  const balanceQuery = useApiQuery('/customers/{id}/balance', { id: customerId });

  return (
    <QueryView query={balanceQuery}>
      {({ unpaidInvoices, balanceCents }) => (
        <Stack gap="xs">
          <Checkbox
            label="Pay the oldest invoices first"
            description={`${formatCount(unpaidInvoices.length, 'unpaid invoice')} · balance ${formatMoney(balanceCents)}`}
            {...form.getInputProps('isAutomatic', { type: 'checkbox' })}
          />
          {!form.values.isAutomatic &&
            unpaidInvoices.map(invoice => (
              <Group key={invoice.id} gap="xs" align="flex-start" wrap="nowrap">
                <Stack gap={0} flex={1}>
                  <Text fw={700}>{formatInvoiceTitle(invoice)}</Text>
                  <Text c="dimmed" size="xs">
                    {formatMoney(invoice.balanceCents)} due {formatDate(invoice.dueDate!)}
                  </Text>
                </Stack>
                <Button
                  variant="subtle"
                  aria-label={`Pay in full: invoice ${invoice.number}`}
                  onClick={() =>
                    form.setFieldValue(`centsByInvoiceId.${invoice.id}`, invoice.balanceCents)
                  }
                >
                  Pay in full
                </Button>
                <MoneyInput
                  aria-label={`Paid on invoice ${invoice.number}`}
                  w={180}
                  max={invoice.balanceCents / 100}
                  {...form.getInputProps(`centsByInvoiceId.${invoice.id}`)}
                />
              </Group>
            ))}
        </Stack>
      )}
    </QueryView>
  );
}
