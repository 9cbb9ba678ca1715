import { Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { FormDialog } from '../../../components';
import { useOperation } from '../../../hooks';
import { formatCount } from '../../../utils/formatters';
import { showSuccessToast } from '../../../utils/toasts';
import { useTemplateOptions } from '../useTemplateOptions';
import { ScheduleFields, type ScheduleValues } from './ScheduleFields';

interface Props {
  machineIds: string[];
  onClose(): void;
}

export function ApplyScheduleDialog({ machineIds, onClose }: Props): ReactNode {
  const applySchedule = useOperation('applySchedule');
  const templateOptions = useTemplateOptions() ?? [];
  const form = useForm<ScheduleValues>({
    initialValues: {
      templateId: null,
      intervalHours: null,
      intervalDays: null,
      assigneeId: null,
      includedIds: [],
    },
  });
  form.watch('templateId', ({ value }) =>
    form.setFieldValue('includedIds', ids => ids.filter(id => id !== value)),
  );

  async function saveSchedules({
    templateId,
    includedIds,
    ...values
  }: ScheduleValues): Promise<void> {
    const { schedules } = await applySchedule.send({
      ...values,
      machineIds,
      templateId: templateId!,
      includedTemplateIds: includedIds,
    });
    const skippedCount = machineIds.length - schedules.length;
    const skippedMessage =
      skippedCount > 0 ? ` Skipped ${skippedCount}: retired or already scheduled.` : '';
    showSuccessToast(
      `Schedule added to ${formatCount(schedules.length, 'machine')}.${skippedMessage}`,
    );
  }

  return (
    <FormDialog
      title={`Add a schedule to ${formatCount(machineIds.length, 'machine')}`}
      size="lg"
      submitLabel="Save schedule"
      form={form}
      onSubmit={saveSchedules}
      onClose={onClose}
    >
      <Text>
        Each machine counts from its current reading and today. One that already has this template
        keeps its schedule.
      </Text>
      <ScheduleFields
        includedOptions={templateOptions.filter(option => option.value !== form.values.templateId)}
        getInputProps={form.getInputProps}
      />
    </FormDialog>
  );
}
