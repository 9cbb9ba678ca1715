import { Checkbox, Select, SimpleGrid, Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import type { CompanySettings, InvoiceLine, InvoiceLineKind } from '../../../../../src/api/schema';
import { DecimalInput, FormDialog, MoneyInput } from '../../../components';
import { useCompany, useNewId, useOperation } from '../../../hooks';
import { buildOptions } from '../../../utils/options';
import { LINE_KIND_LABELS } from '../labels';

const LIMITS = fieldLimits.SaveInvoiceLinePayload;

interface LineValues extends Pick<
  InvoiceLine,
  'id' | 'kind' | 'description' | 'unitPriceCents' | 'isTaxable'
> {
  quantity: number | null;
}

interface Props {
  invoiceId: string;
  /** Omit it to add a line. */
  line?: InvoiceLine;
  onClose(): void;
}

export function LineDialog({ invoiceId, line, onClose }: Props): ReactNode {
  const company = useCompany();
  const newId = useNewId();
  const saveLine = useOperation('saveInvoiceLine');
  const form = useForm<LineValues>({
    initialValues: line ?? { id: newId, description: '', ...getKindDefaults('other', company) },
  });
  const isLabor = form.values.kind === 'labor';

  async function submitLine({
    id,
    kind,
    description,
    quantity,
    unitPriceCents,
    isTaxable,
  }: LineValues): Promise<void> {
    await saveLine.send({
      id,
      invoiceId,
      kind,
      description,
      quantity: quantity!,
      unitPriceCents: unitPriceCents!,
      isTaxable,
    });
  }

  return (
    <FormDialog
      title={line ? 'Edit line' : 'Add line'}
      submitLabel="Save line"
      form={form}
      onSubmit={submitLine}
      onClose={onClose}
    >
      {!line && (
        <Select
          label="Type"
          allowDeselect={false}
          data={buildOptions(LINE_KIND_LABELS)}
          value={form.values.kind}
          onChange={kind => form.setValues(getKindDefaults(kind as InvoiceLineKind, company))}
        />
      )}
      <Textarea
        label="Description"
        required
        minRows={1}
        data-autofocus={line ? undefined : true}
        {...form.getInputProps('description')}
      />
      <SimpleGrid cols={2}>
        <DecimalInput
          label={isLabor ? 'Billed minutes' : 'Quantity'}
          required
          min={isLabor ? 1 : LIMITS.quantity.minimum}
          max={LIMITS.quantity.maximum}
          maxFractionDigits={isLabor ? 0 : 3}
          {...form.getInputProps('quantity')}
        />
        <MoneyInput
          label={isLabor ? 'Price per hour' : 'Unit price'}
          required
          min={LIMITS.unitPriceCents.minimum / 100}
          max={LIMITS.unitPriceCents.maximum / 100}
          data-autofocus={line ? true : undefined}
          {...form.getInputProps('unitPriceCents')}
        />
      </SimpleGrid>
      <Checkbox label="Taxable" {...form.getInputProps('isTaxable', { type: 'checkbox' })} />
      {!line && <Text c="dimmed">For a discount, enter a negative price.</Text>}
    </FormDialog>
  );
}

function getKindDefaults(
  kind: InvoiceLineKind,
  company: CompanySettings,
): Omit<LineValues, 'id' | 'description'> {
  return kind === 'labor'
    ? {
        kind,
        quantity: 60,
        unitPriceCents: company.laborRateCents,
        isTaxable: company.isLaborTaxable,
      }
    : { kind, quantity: 1, unitPriceCents: null, isTaxable: company.arePartsTaxable };
}
