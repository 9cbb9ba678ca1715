import { Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { DownloadButton, QueryView, RecordLink, Section } from '../../../components';
import { useApiQuery, useFormatters } from '../../../hooks';
import { formatInvoiceTitle, formatUnbilledWork } from '../labels';
import { BillableJobActions } from './BillableJobActions';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';
import { NonBillableRow } from './NonBillableRow';

interface Props {
  jobId: string;
}

export function JobBillingCard({ jobId }: Props): ReactNode {
  const { formatMoney } = useFormatters();
  const billingQuery = useApiQuery('/jobs/{id}/billing', { id: jobId });

  return (
    <Section
      title="Billing"
      actions={
        <DownloadButton
          size="compact-sm"
          request={{ url: `/jobs/${jobId}/report` }}
          fileName="service-report.pdf"
        >
          Service report
        </DownloadButton>
      }
    >
      <QueryView query={billingQuery}>
        {({ invoices, nonBillableSettlements, billableJob }) => (
          <Stack gap="xs">
            {invoices.map(invoice => (
              <Group key={invoice.id} gap="xs">
                <RecordLink to={`/invoices/${invoice.id}`}>
                  {formatInvoiceTitle(invoice)}
                </RecordLink>
                <InvoiceStatusBadge status={invoice.status} />
                <Text ml="auto">{formatMoney(invoice.totalCents)}</Text>
              </Group>
            ))}
            {nonBillableSettlements.map(settlement => (
              <NonBillableRow key={settlement.id} settlement={settlement} />
            ))}
            {billableJob && (
              <Group gap="xs" justify="space-between">
                <div>
                  <Text fw={700}>Ready to bill</Text>
                  <Text c="dimmed">{formatUnbilledWork(billableJob)}</Text>
                </div>
                <BillableJobActions job={billableJob} />
              </Group>
            )}
            {!billableJob && invoices.length + nonBillableSettlements.length === 0 && (
              <Text c="dimmed">Nothing to bill until the job is completed.</Text>
            )}
          </Stack>
        )}
      </QueryView>
    </Section>
  );
}
