import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { formatMinutes } from '../../../domain/formatMinutes';
import { formatJobTitle } from '../../../domain/jobs';
import { getLaborMinutes, type RunningTimer } from '../../../domain/labor';
import { getLaborRangeError } from '../../../domain/laborEntryRules';
import { useServerClock, useTimerActions } from '../../../hooks';
import { formatDateTime } from '../../../utils/formatTime';
import { DateField } from '../../dates/DateField';
import { AppText, FormSheet } from '../../ui';

interface Props {
  timer: RunningTimer;
  /** Called before the sheet closes. */
  onStopped: () => void;
}

export function LongTimerSheet({ timer: { job, entry }, onStopped }: Props): ReactElement {
  const clock = useServerClock();
  const { stopTimer } = useTimerActions();
  const form = useForm({ defaultValues: { endAt: new Date(clock.getTime()) } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'endAt',
    rules: {
      validate: endAt => getLaborRangeError(new Date(entry.startAt), endAt, clock.getTime()),
    },
  });
  const minutes = getLaborMinutes(entry.startAt, field.value.toISOString());

  return (
    <FormSheet
      form={form}
      title="When did you stop working?"
      submitLabel={`Log ${formatMinutes(minutes)}`}
      successMessage="Timer stopped"
      onSubmit={({ endAt }) => stopTimer(endAt.toISOString()).then(onStopped)}
    >
      <AppText color="textSecondary">
        {formatJobTitle(job)} has had your timer running since {formatDateTime(entry.startAt)}. If
        you forgot to stop it, change the end.
      </AppText>
      <DateField
        label="End"
        mode="datetime"
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </FormSheet>
  );
}
