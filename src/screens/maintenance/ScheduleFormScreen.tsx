import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { UNASSIGNED_OPTION, useTechnicianOptions } from '../../components/jobs';
import { FormScreen, FormSection, FormSelectField } from '../../components/ui';
import { useSaveOperation, useSchedules } from '../../hooks';
import type { ScreenProps } from '../ScreenProps';
import { BaselineFields } from './components/BaselineFields';
import { IncludedSchedulesField } from './components/IncludedSchedulesField';
import { IntervalFields } from './components/IntervalFields';
import { TemplateField } from './components/TemplateField';
import { getScheduleSettings, getScheduleValues, type ScheduleValues } from './scheduleForm';

export function ScheduleFormScreen({ route }: ScreenProps<'ScheduleForm'>): ReactElement {
  const { machineId, scheduleId } = route.params;
  const schedules = useSchedules(machineId);
  const technicianOptions = useTechnicianOptions();
  const saveOperation = useSaveOperation();
  const [initialValues] = useState(() =>
    getScheduleValues(schedules.find(({ id }) => id === scheduleId)),
  );
  const form = useForm<ScheduleValues>({ defaultValues: initialValues });
  const usedTemplateIds = schedules
    .filter(({ id }) => id !== scheduleId)
    .map(({ templateId }) => templateId);

  function saveSchedule(values: ScheduleValues): Promise<void> {
    const settings = getScheduleSettings(values, initialValues);
    return scheduleId
      ? saveOperation('updateSchedule', { ...settings, scheduleId })
      : saveOperation('createSchedule', { ...settings, id: generateUuid(), machineId });
  }

  const archiveAction = {
    label: 'Archive schedule',
    title: 'Archive this schedule?',
    message:
      'It creates no more PM jobs, and a job that has not been started is cancelled. Its history stays.',
    confirmLabel: 'Archive',
    successMessage: 'Schedule archived',
    action: () => saveOperation('archiveSchedule', { scheduleId: scheduleId! }),
  };

  return (
    <FormScreen
      form={form}
      title={scheduleId ? 'Edit PM Schedule' : 'New PM Schedule'}
      submitLabel="Save schedule"
      successMessage="Schedule saved"
      onSubmit={saveSchedule}
      archiveAction={scheduleId ? archiveAction : undefined}
    >
      <FormSection>
        <TemplateField form={form} usedTemplateIds={usedTemplateIds} />
        <IntervalFields form={form} />
        <FormSelectField
          control={form.control}
          name="assigneeId"
          label="Technician"
          options={[UNASSIGNED_OPTION, ...technicianOptions]}
        />
      </FormSection>
      <IncludedSchedulesField
        control={form.control}
        machineId={machineId}
        scheduleId={scheduleId}
      />
      <BaselineFields control={form.control} isNewSchedule={!scheduleId} />
    </FormScreen>
  );
}
