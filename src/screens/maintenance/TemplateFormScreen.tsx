import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { fieldLimits } from '../../api/fieldLimits';
import type { SaveTemplatePayload } from '../../api/schema';
import { Banner, FormScreen, FormSection, FormTextField } from '../../components/ui';
import { useSaveOperation, useTemplate } from '../../hooks';
import { formatCount } from '../../utils/formatCount';
import type { ScreenProps } from '../ScreenProps';
import { TemplateItemFields } from './components/TemplateItemFields';
import { useTemplateUsage } from './useTemplateUsage';

export function TemplateFormScreen({ route }: ScreenProps<'TemplateForm'>): ReactElement {
  const { templateId } = route.params;
  const [initialTemplate] = useState(useTemplate(templateId));
  const machineCount = useTemplateUsage()(templateId);
  const saveOperation = useSaveOperation();
  const form = useForm<SaveTemplatePayload>({
    defaultValues: {
      id: templateId,
      name: initialTemplate?.name ?? '',
      items: initialTemplate?.items ?? [{ id: generateUuid(), text: '' }],
    },
  });

  function saveTemplate({ id, name, items }: SaveTemplatePayload): Promise<void> {
    return saveOperation('saveTemplate', {
      id,
      name: name.trim(),
      items: items
        .map(item => ({ ...item, text: item.text.trim() }))
        .filter(item => item.text !== ''),
    });
  }

  const archiveAction = {
    label: 'Archive template',
    title: 'Archive this template?',
    message: 'It can no longer be scheduled. Past PM jobs keep their checklists.',
    confirmLabel: 'Archive',
    successMessage: 'Template archived',
    action: () => saveOperation('archiveTemplate', { templateId }),
  };

  return (
    <FormScreen
      form={form}
      title={initialTemplate ? 'Edit Template' : 'New Template'}
      submitLabel="Save template"
      successMessage="Template saved"
      onSubmit={saveTemplate}
      archiveAction={initialTemplate && machineCount === 0 ? archiveAction : undefined}
    >
      {machineCount > 0 && (
        <Banner
          tone="primary"
          icon={Info}
          title={`Scheduled on ${formatCount(machineCount, 'machine')}`}
          message="Changes apply to new PM jobs. Open jobs keep their checklists."
        />
      )}
      <FormSection>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="For example, 250-hour service"
          limits={fieldLimits.SaveTemplatePayload.name}
          requiredMessage="Enter a name."
        />
      </FormSection>
      <TemplateItemFields control={form.control} />
    </FormScreen>
  );
}
