import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import type { InventoryPart } from '../../../../../src/api/schema';
import { DecimalInput, FormDialog } from '../../../components';
import { useApiQuery, useNewId, useOperation } from '../../../hooks';
import { getTruckUserId, SHOP_LOCATION } from '../locations';
import { LocationSelect } from './LocationSelect';

interface Props {
  part: Pick<InventoryPart, 'id' | 'name' | 'unit'>;
  initialLocation?: string;
  op: 'receiveStock' | 'countStock';
  onClose(): void;
}

interface StockValues {
  location: string;
  quantity: number | null;
  note: string;
}

const LABELS = {
  receiveStock: {
    title: 'Receive stock',
    quantity: 'Quantity received',
    submit: 'Add to stock',
    success: 'Stock received',
  },
  countStock: {
    title: 'Count stock',
    quantity: 'Quantity counted',
    submit: 'Save count',
    success: 'Count saved',
  },
};

export function StockDialog({
  op,
  part,
  initialLocation = SHOP_LOCATION,
  onClose,
}: Props): ReactNode {
  const labels = LABELS[op];
  const operationId = useNewId();
  const operation = useOperation(op);
  const levels = useApiQuery('/inventory/parts/{id}', { id: part.id }).data?.levels;
  const form = useForm<StockValues>({
    initialValues: { location: initialLocation, quantity: null, note: '' },
  });

  async function submitStock({ location, quantity, note }: StockValues): Promise<void> {
    await operation.send(
      { catalogPartId: part.id, truckUserId: getTruckUserId(location), quantity: quantity!, note },
      { operationId, successMessage: labels.success },
    );
  }

  return (
    <FormDialog
      title={`${labels.title}: ${part.name}`}
      submitLabel={labels.submit}
      form={form}
      onSubmit={submitStock}
      onClose={onClose}
    >
      <LocationSelect label="Location" levels={levels} {...form.getInputProps('location')} />
      <DecimalInput
        label={`${labels.quantity} (${part.unit})`}
        required
        data-autofocus
        max={fieldLimits.CountStockPayload.quantity.maximum}
        maxFractionDigits={3}
        {...form.getInputProps('quantity')}
      />
      <TextInput label="Note" {...form.getInputProps('note')} />
    </FormDialog>
  );
}
