import { Checkbox, Select, SimpleGrid, TextInput, type ComboboxItem } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState, type ReactNode } from 'react';
import { fieldLimits } from '../../../../../../src/api/fieldLimits';
import type { JobSummary, PartUnit } from '../../../../../../src/api/schema';
import { PART_UNITS } from '../../../../../../src/domain/parts';
import { DecimalInput, FormDialog, PICKER_PAGE_SIZE, RecordPicker } from '../../../../components';
import { useApiQuery, useNewId, useOperation } from '../../../../hooks';

interface PartValues {
  catalogPartId: string | null;
  name: string;
  partNumber: string;
  quantity: number | null;
  unit: PartUnit;
  isFluid: boolean;
}

interface Props {
  job: JobSummary;
  onClose(): void;
}

export function PartDialog({ job, onClose }: Props): ReactNode {
  const id = useNewId();
  const addPart = useOperation('addPart');
  const form = useForm<PartValues>({
    initialValues: {
      catalogPartId: null,
      name: '',
      partNumber: '',
      quantity: 1,
      unit: 'ea',
      isFluid: false,
    },
  });
  const [search, setSearch] = useState('');
  const catalogQuery = useApiQuery('/inventory/parts', {
    query: { search, pageSize: PICKER_PAGE_SIZE },
  });
  const catalogParts = catalogQuery.data?.items ?? [];
  const { catalogPartId } = form.values;

  function selectCatalogPart(selectedId: string | null): void {
    const { name, partNumber, unit, isFluid } =
      catalogParts.find(part => part.id === selectedId) ?? form.getInitialValues();
    form.setValues({ catalogPartId: selectedId, name, partNumber, unit, isFluid });
  }

  function submitPart(values: PartValues): Promise<unknown> {
    return addPart.send(
      { ...values, id, jobId: job.id, quantity: values.quantity! },
      { baseVersion: job.version, successMessage: 'Part added' },
    );
  }

  return (
    <FormDialog
      title="Add a part"
      submitLabel="Add part"
      form={form}
      onSubmit={submitPart}
      onClose={onClose}
    >
      <RecordPicker
        label="From the catalog"
        placeholder="Part number or name"
        data-autofocus
        value={catalogPartId}
        search={search}
        searchQuery={catalogQuery}
        options={catalogParts.map(part => buildOption(part.id, part))}
        selectedOption={catalogPartId ? buildOption(catalogPartId, form.values) : undefined}
        onSearch={setSearch}
        onChange={selectCatalogPart}
      />
      {!catalogPartId && (
        <>
          <SimpleGrid cols={2}>
            <TextInput label="Name" required {...form.getInputProps('name')} />
            <TextInput label="Part number" {...form.getInputProps('partNumber')} />
          </SimpleGrid>
          <Checkbox
            label="This is a fluid"
            {...form.getInputProps('isFluid', { type: 'checkbox' })}
          />
        </>
      )}
      <SimpleGrid cols={2}>
        <DecimalInput
          label="Quantity"
          required
          min={fieldLimits.AddPartPayload.quantity.minimum}
          max={fieldLimits.AddPartPayload.quantity.maximum}
          maxFractionDigits={3}
          {...form.getInputProps('quantity')}
        />
        <Select
          label="Unit"
          data={PART_UNITS}
          disabled={catalogPartId !== null}
          {...form.getInputProps('unit')}
        />
      </SimpleGrid>
    </FormDialog>
  );
}

function buildOption(id: string, part: Pick<PartValues, 'name' | 'partNumber'>): ComboboxItem {
  return { value: id, label: `${part.partNumber} · ${part.name}` };
}
