import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { InventoryPartDetail } from '../../../../../src/api/schema';
import { DecimalInput, FormDialog } from '../../../components';
import { describeErrorCode } from '../../../errors/describeError';
import { useNewId, useOperation } from '../../../hooks';
import { getTruckUserId, SHOP_LOCATION } from '../locations';
import { LocationSelect } from './LocationSelect';

interface Props extends InventoryPartDetail {
  onClose(): void;
}

interface TransferValues {
  source: string;
  destination: string | null;
  quantity: number | null;
}

export function TransferDialog({ part, levels, onClose }: Props): ReactNode {
  const operationId = useNewId();
  const transferStock = useOperation('transferStock');
  const form = useForm<TransferValues>({
    initialValues: { source: SHOP_LOCATION, destination: null, quantity: null },
    validate: {
      destination: (destination, { source }) =>
        destination === source ? describeErrorCode('same_location') : null,
    },
  });

  async function submitTransfer({ source, destination, quantity }: TransferValues): Promise<void> {
    await transferStock.send(
      {
        catalogPartId: part.id,
        fromTruckUserId: getTruckUserId(source),
        toTruckUserId: getTruckUserId(destination!),
        quantity: quantity!,
      },
      { operationId, successMessage: 'Stock transferred' },
    );
  }

  return (
    <FormDialog
      title="Transfer stock"
      submitLabel="Move stock"
      form={form}
      onSubmit={submitTransfer}
      onClose={onClose}
    >
      <LocationSelect label="From" levels={levels} {...form.getInputProps('source')} />
      <LocationSelect
        label="To"
        required
        data-autofocus
        placeholder="Choose a location"
        levels={levels}
        {...form.getInputProps('destination')}
      />
      <DecimalInput
        label={`Quantity (${part.unit})`}
        required
        maxFractionDigits={3}
        {...form.getInputProps('quantity')}
      />
    </FormDialog>
  );
}
