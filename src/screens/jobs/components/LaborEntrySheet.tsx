import { startOfMinute } from 'date-fns/startOfMinute';
import { subHours } from 'date-fns/subHours';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import type { LaborEntry } from '../../../api/schema';
import { DateField } from '../../../components/dates/DateField';
import { useTechnicianOptions } from '../../../components/jobs';
import {
  FormSelectField,
  FormSheet,
  TextButton,
  useConfirmedAction,
  useCurrentModal,
} from '../../../components/ui';
import { formatMinutes } from '../../../domain/formatMinutes';
import type { Job } from '../../../domain/jobs';
import { getLaborRangeError } from '../../../domain/laborEntryRules';
import { isDispatcher } from '../../../domain/roles';
import { useCurrentUser, useSaveOperation, useServerClock } from '../../../hooks';

interface Props {
  job: Job;
  /** The entry to correct. Without it the sheet adds an entry. */
  entry?: LaborEntry;
}

interface LaborValues {
  userId: string | null;
  startAt: Date;
  endAt: Date;
}

export function LaborEntrySheet({ job, entry }: Props): ReactElement {
  const user = useCurrentUser();
  const clock = useServerClock();
  const technicianOptions = useTechnicianOptions();
  const saveOperation = useSaveOperation();
  const runConfirmedAction = useConfirmedAction();
  const { closeModal } = useCurrentModal();

  const defaultUserId = isDispatcher(user) ? job.assigneeId : user.id;
  const form = useForm<LaborValues>({
    defaultValues: getDefaultValues(entry, defaultUserId, clock.getTime()),
  });
  const { control } = form;
  const start = useController({ control, name: 'startAt', rules: { deps: 'endAt' } });
  const end = useController({
    control,
    name: 'endAt',
    rules: {
      validate: (endAt, { startAt }) => getLaborRangeError(startAt, endAt, clock.getTime()),
    },
  });

  function saveEntry({ userId, startAt, endAt }: LaborValues): Promise<void> {
    return saveOperation('saveLaborEntry', {
      id: entry?.id ?? generateUuid(),
      jobId: job.id,
      userId: userId!,
      startAt: startAt.toISOString(),
      endAt: endAt.toISOString(),
    });
  }

  async function removeEntry({ id, minutes }: LaborEntry): Promise<void> {
    const isRemoved = await runConfirmedAction({
      title: 'Remove this time?',
      message: `${formatMinutes(minutes)} will be taken off this job.`,
      confirmLabel: 'Remove',
      successMessage: 'Time removed',
      action: () => saveOperation('removeLaborEntry', { jobId: job.id, laborEntryId: id }),
    });
    if (isRemoved) {
      closeModal();
    }
  }

  return (
    <FormSheet
      form={form}
      title={entry ? 'Correct time' : 'Add time'}
      submitLabel="Save time"
      successMessage="Time saved"
      onSubmit={saveEntry}
    >
      {!entry && isDispatcher(user) && (
        <FormSelectField
          control={control}
          name="userId"
          label="Technician"
          options={technicianOptions}
          requiredMessage="Choose a technician."
        />
      )}
      <DateField
        label="Start"
        mode="datetime"
        value={start.field.value}
        onChange={start.field.onChange}
      />
      <DateField
        label="End"
        mode="datetime"
        value={end.field.value}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
      />
      {entry && (
        <TextButton
          label="Remove this time"
          icon={Trash}
          color="danger"
          onPress={() => removeEntry(entry)}
        />
      )}
    </FormSheet>
  );
}

/** A new entry covers the past hour. */
function getDefaultValues(
  entry: LaborEntry | undefined,
  userId: string | null,
  currentTime: number,
): LaborValues {
  if (entry?.endAt) {
    return { userId: entry.userId, startAt: new Date(entry.startAt), endAt: new Date(entry.endAt) };
  }
  const endAt = startOfMinute(currentTime);
  return { userId, startAt: subHours(endAt, 1), endAt };
}
