import { Checkbox, Group, Select, SimpleGrid, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import type { CompanySettings } from '../../../../../src/api/schema';
import { DecimalInput, MoneyInput, Section } from '../../../components';
import { useCompany } from '../../../hooks';
import { listCurrencyOptions } from '../settingsValues';

const LIMITS = fieldLimits.CompanySettingsPatch;
const CURRENCY_OPTIONS = listCurrencyOptions();

interface Props {
  form: UseFormReturnType<CompanySettings>;
}

export function BillingSettings({ form }: Props): ReactNode {
  const { hasReceivables, laborRateCents } = useCompany();

  return (
    <>
      <Section title="Rates and tax">
        <SimpleGrid cols={2}>
          <MoneyInput
            label="Labor rate per hour"
            required={laborRateCents !== null}
            max={LIMITS.laborRateCents.maximum / 100}
            {...form.getInputProps('laborRateCents')}
          />
          <DecimalInput
            label="Tax rate"
            required
            rightSection={<Text c="dimmed">%</Text>}
            maxFractionDigits={4}
            max={LIMITS.taxRatePercent.maximum}
            {...form.getInputProps('taxRatePercent')}
          />
        </SimpleGrid>
        <Group mt="md" gap="xl">
          <Checkbox
            label="Charge tax on labor"
            {...form.getInputProps('isLaborTaxable', { type: 'checkbox' })}
          />
          <Checkbox
            label="Charge tax on parts"
            {...form.getInputProps('arePartsTaxable', { type: 'checkbox' })}
          />
        </Group>
      </Section>
      <Section title="Invoices">
        <SimpleGrid cols={3}>
          <DecimalInput
            label="Payment terms in days"
            required
            maxFractionDigits={0}
            max={LIMITS.paymentTermsDays.maximum}
            {...form.getInputProps('paymentTermsDays')}
          />
          <Select
            label="Currency"
            required
            searchable
            allowDeselect={false}
            disabled={hasReceivables}
            nothingFoundMessage="No currency found"
            data={CURRENCY_OPTIONS}
            {...form.getInputProps('currency')}
          />
          <DecimalInput
            label="First invoice number"
            required
            disabled={hasReceivables}
            maxFractionDigits={0}
            min={LIMITS.firstInvoiceNumber.minimum}
            max={LIMITS.firstInvoiceNumber.maximum}
            {...form.getInputProps('firstInvoiceNumber')}
          />
        </SimpleGrid>
        <Text mt="xs" c="dimmed">
          The currency and first invoice number can’t change after the first invoice or payment.
        </Text>
      </Section>
    </>
  );
}
