import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { UNASSIGNED_OPTION, useTechnicianOptions } from '../../components/jobs';
import {
  Button,
  FormScreen,
  FormSection,
  FormSelectField,
  useConfirmedAction,
} from '../../components/ui';
import { useSaveOperation, useSchedules } from '../../hooks';
import { BaselineFields } from './components/BaselineFields';
import { IncludedSchedulesField } from './components/IncludedSchedulesField';
import { IntervalFields } from './components/IntervalFields';
import { TemplateField } from './components/TemplateField';
import type { MaintenanceScreenProps } from './routes';
import { getScheduleSettings, getScheduleValues, type ScheduleValues } from './scheduleForm';

export function ScheduleFormScreen({
  route,
}: MaintenanceScreenProps<'ScheduleForm'>): ReactElement {
  const { machineId, scheduleId } = route.params;
  const navigation = useNavigation();
  const schedules = useSchedules(machineId);
  const technicianOptions = useTechnicianOptions();
  const saveOperation = useSaveOperation();
  const runConfirmedAction = useConfirmedAction();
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

  async function archiveSchedule(id: string): Promise<void> {
    const isArchived = await runConfirmedAction({
      title: 'Archive this schedule?',
      message:
        'It creates no more PM jobs, and a job that has not been started is cancelled. Its history stays.',
      confirmLabel: 'Archive',
      successMessage: 'Schedule archived',
      action: () => saveOperation('archiveSchedule', { scheduleId: id }),
    });
    if (isArchived) {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      form={form}
      title={scheduleId ? 'Edit PM Schedule' : 'New PM Schedule'}
      submitLabel="Save schedule"
      successMessage="Schedule saved"
      onSubmit={saveSchedule}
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
      {scheduleId && (
        <Button
          label="Archive schedule"
          icon={Archive}
          variant="destructive"
          onPress={() => archiveSchedule(scheduleId)}
        />
      )}
    </FormScreen>
  );
}
