import { Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import type { TemplateListItem } from '../../../../../src/api/schema';
import { FormDialog } from '../../../components';
import { useNewId, useRecordSave } from '../../../hooks';
import {
  createItem,
  removeBlankItems,
  validateTemplate,
  type TemplateValues,
} from '../templateValues';
import { TemplateItemFields } from './TemplateItemFields';

interface Props {
  /** Omit it to create a template. */
  template?: TemplateListItem;
  initialValues?: TemplateValues;
  onClose(): void;
}

export function TemplateDialog({
  template,
  initialValues = { name: '', items: [createItem()] },
  onClose,
}: Props): ReactNode {
  const newId = useNewId();
  const saveTemplate = useRecordSave('saveTemplate', template?.version, 'Template saved');
  const form = useForm<TemplateValues>({ initialValues, validate: validateTemplate });

  return (
    <FormDialog
      title={template ? 'Edit template' : 'New template'}
      size="xl"
      submitLabel="Save template"
      form={form}
      onSubmit={({ name, items }) =>
        saveTemplate({ id: template?.id ?? newId, name, items: removeBlankItems(items) })
      }
      onClose={onClose}
    >
      <TextInput
        label="Name"
        required
        data-autofocus
        maxLength={fieldLimits.SaveTemplatePayload.name.maxLength}
        {...form.getInputProps('name')}
      />
      <TemplateItemFields form={form} />
      {template && (
        <Text c="dimmed">Changes apply to new PM jobs. Open ones keep their checklists.</Text>
      )}
    </FormDialog>
  );
}
