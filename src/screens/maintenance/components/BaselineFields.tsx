import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { fieldLimits } from '../../../api/fieldLimits';
import { DateField } from '../../../components/dates/DateField';
import { AppText, FormNumberField, FormSection } from '../../../components/ui';
import { getErrorCodeMessage } from '../../../domain/errorMessages';
import { useServerClock } from '../../../hooks';
import type { ScheduleValues } from '../scheduleForm';

interface Props {
  control: Control<ScheduleValues>;
  isNewSchedule: boolean;
}

/** The hours and the date from which a schedule's intervals count. */
export function BaselineFields({ control, isNewSchedule }: Props): ReactElement {
  const clock = useServerClock();
  const { field, fieldState } = useController({
    control,
    name: 'lastDoneAt',
    rules: {
      validate: instant =>
        instant === null ||
        Date.parse(instant) <= clock.getTime() ||
        getErrorCodeMessage('last_done_in_future'),
    },
  });

  function changeDate(date: Date | null): void {
    // The picker keeps the previous time of day, which can be later than the current time.
    const currentDate = new Date(clock.getTime());
    const lastDoneDate = date && isSameDay(date, currentDate) ? currentDate : date;
    field.onChange(lastDoneDate?.toISOString() ?? null);
  }

  return (
    <FormSection>
      <FormNumberField
        control={control}
        name="lastDoneHours"
        label="Last done at (hours)"
        limits={fieldLimits.CreateSchedulePayload.lastDoneHours}
      />
      <DateField
        label="Last done on"
        mode="date"
        value={field.value ? new Date(field.value) : null}
        error={fieldState.error?.message}
        isClearable={isNewSchedule}
        onChange={changeDate}
      />
      {isNewSchedule && (
        <AppText variant="detail" color="textSecondary">
          Leave these empty to count from the current reading and today.
        </AppText>
      )}
    </FormSection>
  );
}
