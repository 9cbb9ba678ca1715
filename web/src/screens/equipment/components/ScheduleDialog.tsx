import { SimpleGrid } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import type { PmSchedule, ScheduleOverview } from '../../../../../src/api/schema';
import { DateInput, DecimalInput, FormDialog } from '../../../components';
import { useCompany, useFormatters, useNewId, useOperation } from '../../../hooks';
import { ScheduleFields, type ScheduleValues } from './ScheduleFields';

interface Values extends ScheduleValues {
  lastDoneHours: number | null;
  /** A date in the company's time zone. */
  lastDoneAt: string;
}

interface Props {
  machineId: string;
  /** Omit it to create a schedule. */
  schedule?: PmSchedule;
  /** The machine's other schedules. */
  otherOverviews: ScheduleOverview[];
  onClose(): void;
}

export function ScheduleDialog({ machineId, schedule, otherOverviews, onClose }: Props): ReactNode {
  const id = useNewId();
  const { companyDate } = useCompany();
  const { formatInTimeZone, parseLocalTime } = useFormatters();
  const createSchedule = useOperation('createSchedule');
  const updateSchedule = useOperation('updateSchedule');
  const isBaselineOnOldMeter = (schedule?.lastDoneHours ?? 0) < 0;
  const form = useForm<Values>({
    initialValues: {
      templateId: schedule?.templateId ?? null,
      intervalHours: schedule?.intervalHours ?? null,
      intervalDays: schedule?.intervalDays ?? null,
      assigneeId: schedule?.assigneeId ?? null,
      includedIds: schedule?.includedScheduleIds ?? [],
      lastDoneHours: isBaselineOnOldMeter ? null : (schedule?.lastDoneHours ?? null),
      lastDoneAt: formatInTimeZone(schedule?.lastDoneAt ?? companyDate, 'yyyy-MM-dd'),
    },
  });

  function saveSchedule({
    templateId,
    includedIds,
    lastDoneHours,
    lastDoneAt,
    ...values
  }: Values): Promise<unknown> {
    // An unedited baseline is omitted, which keeps a service that was completed while the form was open.
    const settings = {
      ...values,
      templateId: templateId!,
      includedScheduleIds: includedIds,
      lastDoneHours: form.isDirty('lastDoneHours') ? (lastDoneHours ?? undefined) : undefined,
      lastDoneAt: form.isDirty('lastDoneAt') ? parseLocalTime(`${lastDoneAt}T12:00`) : undefined,
    };
    const options = { successMessage: 'Schedule saved' };
    return schedule
      ? updateSchedule.send({ scheduleId: schedule.id, ...settings }, options)
      : createSchedule.send({ id, machineId, ...settings }, options);
  }

  return (
    <FormDialog
      title={schedule ? 'Edit schedule' : 'Add schedule'}
      size="lg"
      submitLabel="Save schedule"
      form={form}
      onSubmit={saveSchedule}
      onClose={onClose}
    >
      <ScheduleFields
        includedOptions={otherOverviews.map(other => ({
          value: other.id,
          label: other.templateName,
        }))}
        getInputProps={form.getInputProps}
      />
      <SimpleGrid cols={2}>
        <DateInput
          label="Last done on"
          required
          max={companyDate}
          {...form.getInputProps('lastDoneAt')}
        />
        <DecimalInput
          label="Hours when last done"
          placeholder={schedule ? 'Unchanged' : 'Current reading'}
          max={fieldLimits.CreateSchedulePayload.lastDoneHours.maximum}
          {...form.getInputProps('lastDoneHours')}
        />
      </SimpleGrid>
    </FormDialog>
  );
}
