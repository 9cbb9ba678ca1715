import { Button, SimpleGrid, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import type { CreateMachinePayload, Machine } from '../../../../../src/api/schema';
import { CustomerPicker, DecimalInput, FormDialog, getEditedValues } from '../../../components';
import { useApiQuery, useNewId, useOperation } from '../../../hooks';

const LIMITS = fieldLimits.CreateMachinePayload;

type MachineValues = Omit<CreateMachinePayload, 'id'>;

interface Props {
  /** Omit it to create a machine. */
  machine?: Machine;
  initialUnitNumber?: string;
  onCreated?(id: string): void;
  onClose(): void;
}

export function MachineDialog({
  machine,
  initialUnitNumber = '',
  onCreated,
  onClose,
}: Props): ReactNode {
  const id = useNewId();
  const createMachine = useOperation('createMachine');
  const updateMachine = useOperation('updateMachine');
  const form = useForm<MachineValues>({
    initialValues: {
      unitNumber: machine?.unitNumber ?? initialUnitNumber,
      serial: machine?.serial ?? '',
      description: machine?.description ?? '',
      make: machine?.make ?? '',
      model: machine?.model ?? '',
      year: machine?.year ?? null,
      ownerCustomerId: machine?.ownerCustomerId ?? null,
    },
  });
  const needsUnitNumber = form.values.ownerCustomerId !== null && form.values.unitNumber === '';
  const { data: suggestion } = useApiQuery('/unit-numbers/next', { enabled: needsUnitNumber });

  async function saveMachine(values: MachineValues): Promise<void> {
    if (machine) {
      await updateMachine.send(
        { machineId: machine.id, ...getEditedValues(form) },
        { successMessage: 'Machine saved' },
      );
    } else {
      await createMachine.send({ id, ...values }, { successMessage: 'Machine added' });
      onCreated?.(id);
    }
  }

  return (
    <FormDialog
      title={machine ? `Edit ${machine.unitNumber}` : 'New machine'}
      size="lg"
      submitLabel="Save machine"
      form={form}
      onSubmit={saveMachine}
      onClose={onClose}
    >
      <SimpleGrid cols={2}>
        <TextInput
          label="Unit number"
          required
          data-autofocus
          maxLength={LIMITS.unitNumber.maxLength}
          {...form.getInputProps('unitNumber')}
        />
        <TextInput
          label="Serial"
          maxLength={LIMITS.serial.maxLength}
          {...form.getInputProps('serial')}
        />
      </SimpleGrid>
      <TextInput
        label="Description"
        maxLength={LIMITS.description.maxLength}
        {...form.getInputProps('description')}
      />
      <SimpleGrid cols={3}>
        <TextInput label="Make" maxLength={LIMITS.make.maxLength} {...form.getInputProps('make')} />
        <TextInput
          label="Model"
          maxLength={LIMITS.model.maxLength}
          {...form.getInputProps('model')}
        />
        <DecimalInput
          label="Year"
          min={LIMITS.year.minimum}
          max={LIMITS.year.maximum}
          maxFractionDigits={0}
          {...form.getInputProps('year')}
        />
      </SimpleGrid>
      <CustomerPicker
        label="Owner"
        description="Leave it empty for a machine in your own fleet."
        {...form.getInputProps('ownerCustomerId')}
      />
      {needsUnitNumber && suggestion && (
        <Button
          variant="light"
          onClick={() => form.setFieldValue('unitNumber', suggestion.unitNumber)}
        >
          No unit number? Use {suggestion.unitNumber}
        </Button>
      )}
    </FormDialog>
  );
}
