import { SimpleGrid, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import type { Machine } from '../../../../../src/api/schema';
import { DecimalInput, FormDialog } from '../../../components';
import { useNewId, useOperation } from '../../../hooks';

const LIMITS = fieldLimits.ReplaceMeterPayload;

interface Props {
  machine: Machine;
  onClose(): void;
}

export function ReplaceMeterDialog({ machine, onClose }: Props): ReactNode {
  const id = useNewId();
  const replaceMeter = useOperation('replaceMeter');
  const form = useForm({ initialValues: { oldHours: machine.lastMeterHours ?? 0, newHours: 0 } });

  return (
    <FormDialog
      title="Replace meter"
      submitLabel="Save replacement"
      form={form}
      onSubmit={values =>
        replaceMeter.send(
          { id, machineId: machine.id, ...values },
          { successMessage: 'Meter replacement saved' },
        )
      }
      onClose={onClose}
    >
      <Text>Each PM schedule keeps the hours it has left, and counts on from the new meter.</Text>
      <SimpleGrid cols={2}>
        <DecimalInput
          label="Old meter’s final hours"
          required
          data-autofocus
          max={LIMITS.oldHours.maximum}
          {...form.getInputProps('oldHours')}
        />
        <DecimalInput
          label="New meter’s first hours"
          required
          max={LIMITS.newHours.maximum}
          {...form.getInputProps('newHours')}
        />
      </SimpleGrid>
    </FormDialog>
  );
}
