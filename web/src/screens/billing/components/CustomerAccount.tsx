import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { DialogButton, QueryView, Section } from '../../../components';
import { useApiQuery } from '../../../hooks';
import { AmountSummary } from './AmountSummary';
import { InvoiceTable } from './InvoiceTable';
import { PaymentDialog } from './PaymentDialog';

interface Props {
  customerId: string;
}

/** A customer's balance and invoices, as two sections of their page. */
export function CustomerAccount({ customerId }: Props): ReactNode {
  const balanceQuery = useApiQuery('/customers/{id}/balance', { id: customerId });

  return (
    <>
      <Section
        title="Account"
        actions={
          <>
            <Button
              component={Link}
              to={`/receivables/${customerId}`}
              variant="default"
              size="compact-sm"
            >
              Statement
            </Button>
            <DialogButton label="Record payment" size="compact-sm">
              {onClose => <PaymentDialog customerId={customerId} onClose={onClose} />}
            </DialogButton>
          </>
        }
      >
        <QueryView query={balanceQuery}>
          {balance => (
            <AmountSummary
              amounts={[
                { label: 'Balance', cents: balance.balanceCents },
                { label: 'Overdue', cents: balance.overdueCents },
                { label: 'Credit available', cents: balance.availableCreditCents },
              ]}
            />
          )}
        </QueryView>
      </Section>
      <InvoiceTable customerId={customerId} />
    </>
  );
}
