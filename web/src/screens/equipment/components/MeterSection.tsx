import { Text } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Machine, MeterReading } from '../../../../../src/api/schema';
import { formatHours } from '../../../../../src/domain/numbers';
import { DialogButton, FieldGrid, QueryView, Section } from '../../../components';
import { useApiQuery, useFormatters } from '../../../hooks';
import { MeterChart } from './MeterChart';
import { ReadingDialog } from './ReadingDialog';
import { ReplaceMeterDialog } from './ReplaceMeterDialog';

interface Props {
  machine: Machine;
  latestReading?: MeterReading;
}

export function MeterSection({ machine, latestReading }: Props): ReactNode {
  const { formatDate } = useFormatters();
  const readingsQuery = useApiQuery('/machines/{id}/readings', { id: machine.id });
  const { averageDailyHours } = machine;

  return (
    <Section
      title="Hour meter"
      actions={
        <>
          {latestReading && (
            <DialogButton label="Replace meter" size="xs">
              {onClose => <ReplaceMeterDialog machine={machine} onClose={onClose} />}
            </DialogButton>
          )}
          <DialogButton
            label="Add reading"
            variant="light"
            size="xs"
            leftSection={<Plus size={14} />}
          >
            {onClose => (
              <ReadingDialog
                machineId={machine.id}
                latestReading={latestReading}
                onClose={onClose}
              />
            )}
          </DialogButton>
        </>
      }
    >
      {latestReading ? (
        <>
          <FieldGrid
            fields={[
              { label: 'Last reading', value: formatHours(latestReading.hours) },
              { label: 'Read on', value: formatDate(latestReading.takenAt) },
              {
                label: 'Average use',
                value: averageDailyHours !== null && `${formatHours(averageDailyHours)} a day`,
              },
            ]}
          />
          <QueryView query={readingsQuery}>
            {({ readings }) => <MeterChart readings={readings} />}
          </QueryView>
        </>
      ) : (
        <Text c="dimmed">
          No readings yet. Add the current hours to start tracking PM by the meter.
        </Text>
      )}
    </Section>
  );
}
