import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Machine, MeterReading } from '../../../../../src/api/schema';
import { formatHours } from '../../../../../src/domain/numbers';
import { FieldGrid, QueryView, Section } from '../../../components';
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
  const [isAdding, readingDialog] = useDisclosure();
  const [isReplacing, replaceDialog] = useDisclosure();
  const readingsQuery = useApiQuery('/machines/{id}/readings', { id: machine.id });
  const { averageDailyHours } = machine;

  return (
    <Section
      title="Hour meter"
      actions={
        <>
          {latestReading && (
            <Button variant="default" size="xs" onClick={replaceDialog.open}>
              Replace meter
            </Button>
          )}
          <Button
            variant="light"
            size="xs"
            leftSection={<Plus size={14} />}
            onClick={readingDialog.open}
          >
            Add reading
          </Button>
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
      {isAdding && (
        <ReadingDialog
          machineId={machine.id}
          latestReading={latestReading}
          onClose={readingDialog.close}
        />
      )}
      {isReplacing && <ReplaceMeterDialog machine={machine} onClose={replaceDialog.close} />}
    </Section>
  );
}
