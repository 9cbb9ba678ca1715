import Gauge from 'lucide-react-native/icons/gauge';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import type { Machine } from '../../../api/schema';
import { MeterReadingSheet } from '../../../components/jobs';
import {
  ActionBar,
  AppText,
  Button,
  Card,
  EmptyState,
  IconLabel,
  useOpenModal,
  WrapRow,
} from '../../../components/ui';
import { formatHours } from '../../../domain/numbers';
import { useMachineReadings } from '../../../hooks';
import { MeterChart } from './MeterChart';
import { PagedList } from './PagedList';
import { ReadingCard } from './ReadingCard';
import { ReplaceMeterSheet } from './ReplaceMeterSheet';

interface Props {
  machine: Machine;
}

export function MeterTab({ machine }: Props): ReactElement {
  const { id: machineId, lastMeterHours, averageDailyHours } = machine;
  const { readings, ...paging } = useMachineReadings(machineId);
  const openModal = useOpenModal();
  const hasReading = lastMeterHours !== null;

  return (
    <>
      <PagedList
        items={readings}
        paging={paging}
        renderItem={reading => <ReadingCard reading={reading} />}
        header={
          hasReading ? (
            <>
              <Card>
                <WrapRow isJustified>
                  <AppText variant="display" aria-label={`Meter at ${formatHours(lastMeterHours)}`}>
                    {formatHours(lastMeterHours)}
                  </AppText>
                  {averageDailyHours !== null && (
                    <IconLabel
                      icon={TrendingUp}
                      label={`${averageDailyHours.toFixed(1)} h a day`}
                    />
                  )}
                </WrapRow>
                <MeterChart readings={readings} />
              </Card>
              <AppText role="heading" variant="bodyStrong">
                Meter history
              </AppText>
            </>
          ) : null
        }
        emptyState={
          <EmptyState
            icon={Gauge}
            title="No readings yet"
            message="Add the hours on the meter so that PM schedules can come due."
          />
        }
      />
      {machine.status !== 'retired' && (
        <ActionBar>
          {hasReading && (
            <Button
              label="Replace meter"
              variant="secondary"
              onPress={() => openModal(<ReplaceMeterSheet machine={machine} />)}
            />
          )}
          <Button
            label="Add reading"
            onPress={() => openModal(<MeterReadingSheet machineId={machineId} />)}
          />
        </ActionBar>
      )}
    </>
  );
}
