import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { fieldLimits } from '../../../api/fieldLimits';
import { FormNumberField } from '../../../components/ui';
import { getErrorCodeMessage } from '../../../domain/errorMessages';
import { validateInteger } from '../../../utils/validateInteger';
import type { ScheduleValues } from '../scheduleForm';

const LIMITS = fieldLimits.CreateSchedulePayload;

interface Props {
  form: UseFormReturn<ScheduleValues>;
}

export function IntervalFields({ form }: Props): ReactElement {
  function revalidateHours(): void {
    if (form.getFieldState('intervalHours').invalid) {
      form.trigger('intervalHours');
    }
  }

  return (
    <>
      <FormNumberField
        control={form.control}
        name="intervalHours"
        label="Interval in hours"
        limits={LIMITS.intervalHours}
        validate={requireInterval}
      />
      <FormNumberField
        control={form.control}
        name="intervalDays"
        label="Interval in days"
        hint="With both, the service is due at whichever comes first."
        limits={LIMITS.intervalDays}
        inputMode="numeric"
        validate={validateInteger}
        onChangeText={revalidateHours}
      />
    </>
  );
}

function requireInterval(
  intervalHours: string,
  { intervalDays }: ScheduleValues,
): string | undefined {
  const isMissing = intervalHours.trim() === '' && intervalDays.trim() === '';
  return isMissing ? getErrorCodeMessage('interval_required') : undefined;
}
