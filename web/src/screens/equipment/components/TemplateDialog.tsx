import { Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import { FormDialog } from '../../../components';
import { useNewId, useOperation } from '../../../hooks';
import {
  createItem,
  removeBlankItems,
  validateTemplate,
  type TemplateValues,
} from '../templateValues';
import { TemplateItemFields } from './TemplateItemFields';

interface Props {
  /** Omit it to create a template. */
  templateId?: string;
  initialValues?: TemplateValues;
  onClose(): void;
}

export function TemplateDialog({
  templateId,
  initialValues = { name: '', items: [createItem()] },
  onClose,
}: Props): ReactNode {
  const newId = useNewId();
  const saveTemplate = useOperation('saveTemplate');
  const form = useForm<TemplateValues>({ initialValues, validate: validateTemplate });

  return (
    <FormDialog
      title={templateId ? 'Edit template' : 'New template'}
      size="xl"
      submitLabel="Save template"
      form={form}
      onSubmit={({ name, items }) =>
        saveTemplate.send(
          { id: templateId ?? newId, name, items: removeBlankItems(items) },
          { successMessage: 'Template saved' },
        )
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
      {templateId && (
        <Text c="dimmed">Changes apply to new PM jobs. Open ones keep their checklists.</Text>
      )}
    </FormDialog>
  );
}
