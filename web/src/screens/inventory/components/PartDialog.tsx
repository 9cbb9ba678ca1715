import { Checkbox, Select, SimpleGrid, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { InventoryPart, SaveCatalogPartPayload } from '../../../../../src/api/schema';
import { PART_UNITS } from '../../../../../src/domain/parts';
import { DecimalInput, FormDialog, MoneyInput } from '../../../components';
import { useNewId, useRecordSave } from '../../../hooks';

interface Props {
  /** Omit it to create a part. */
  part?: InventoryPart;
  onSaved?(partId: string): void;
  onClose(): void;
}

export function PartDialog({ part, onSaved, onClose }: Props): ReactNode {
  const newId = useNewId();
  const saveCatalogPart = useRecordSave('saveCatalogPart', part?.version, 'Part saved');
  const form = useForm<SaveCatalogPartPayload>({
    initialValues: {
      id: part?.id ?? newId,
      partNumber: part?.partNumber ?? '',
      name: part?.name ?? '',
      barcode: part?.barcode ?? '',
      unit: part?.unit ?? 'ea',
      isFluid: part?.isFluid ?? false,
      isArchived: part?.isArchived ?? false,
      costCents: part?.costCents ?? null,
      priceCents: part?.priceCents ?? null,
      reorderPoint: part?.reorderPoint ?? null,
    },
  });

  async function submitPart(values: SaveCatalogPartPayload): Promise<void> {
    await saveCatalogPart(values);
    onSaved?.(values.id);
  }

  return (
    <FormDialog
      title={part ? 'Edit part' : 'New part'}
      size="lg"
      submitLabel="Save part"
      form={form}
      onSubmit={submitPart}
      onClose={onClose}
    >
      <TextInput label="Name" required data-autofocus {...form.getInputProps('name')} />
      <SimpleGrid cols={3}>
        <TextInput label="Part number" required {...form.getInputProps('partNumber')} />
        <TextInput label="Barcode" {...form.getInputProps('barcode')} />
        <Select
          label="Unit"
          data={PART_UNITS}
          allowDeselect={false}
          {...form.getInputProps('unit')}
        />
        <MoneyInput label="Cost" {...form.getInputProps('costCents')} />
        <MoneyInput label="Price" {...form.getInputProps('priceCents')} />
        <DecimalInput
          label="Reorder point"
          maxFractionDigits={3}
          {...form.getInputProps('reorderPoint')}
        />
      </SimpleGrid>
      <Checkbox label="Fluid" {...form.getInputProps('isFluid', { type: 'checkbox' })} />
      {part && (
        <Checkbox
          label="Archived"
          description="Technicians no longer see it. Its history is kept."
          {...form.getInputProps('isArchived', { type: 'checkbox' })}
        />
      )}
    </FormDialog>
  );
}
