import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useScheduleOptions } from '../../../components/maintenance/useScheduleOptions';
import { AppText, Card, SwitchRow } from '../../../components/ui';
import { indexById } from '../../../domain/records';
import { listCoveredSchedules } from '../../../domain/schedules';
import { useSchedules } from '../../../hooks';
import type { ScheduleValues } from '../scheduleForm';

interface Props {
  control: Control<ScheduleValues>;
  machineId: string;
  /** Undefined for a new schedule. */
  scheduleId: string | undefined;
}

export function IncludedSchedulesField({
  control,
  machineId,
  scheduleId,
}: Props): ReactElement | null {
  const { field } = useController({ control, name: 'includedScheduleIds' });
  const schedules = indexById(useSchedules(machineId));
  // Including a schedule that covers this one would form a cycle.
  const options = useScheduleOptions(machineId).filter(
    option => !listCoveredSchedules(schedules, option.value).some(({ id }) => id === scheduleId),
  );

  if (options.length === 0) {
    return null;
  }
  return (
    <Card title="Includes">
      <AppText variant="detail" color="textSecondary">
        Smaller services that are done with this one, on the same checklist.
      </AppText>
      {options.map(({ value, label }) => (
        <SwitchRow
          key={value}
          label={label}
          value={field.value.includes(value)}
          onChange={isIncluded =>
            field.onChange(
              isIncluded ? [...field.value, value] : field.value.filter(id => id !== value),
            )
          }
        />
      ))}
    </Card>
  );
}
