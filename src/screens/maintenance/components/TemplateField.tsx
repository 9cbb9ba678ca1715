import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { FormSelectField, TextButton } from '../../../components/ui';
import { hasItem } from '../../../domain/records';
import { useTemplates } from '../../../hooks';
import { theme } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import type { ScheduleValues } from '../scheduleForm';

interface Props {
  form: UseFormReturn<ScheduleValues>;
  /** A machine has at most one schedule for each template. */
  usedTemplateIds: string[];
}

/** A template that is created from this field becomes its value. */
export function TemplateField({ form, usedTemplateIds }: Props): ReactElement {
  const { control, setValue } = form;
  const navigation = useNavigation();
  const templates = useTemplates().filter(({ id }) => !usedTemplateIds.includes(id));
  const [newTemplateId, setNewTemplateId] = useState(() => generateUuid());
  const isTemplateCreated = hasItem(templates, newTemplateId);

  useEffect(() => {
    if (isTemplateCreated) {
      setValue('templateId', newTemplateId, { shouldDirty: true, shouldValidate: true });
      setNewTemplateId(generateUuid());
    }
  }, [isTemplateCreated, newTemplateId, setValue]);

  return (
    <View style={styles.field}>
      <FormSelectField
        control={control}
        name="templateId"
        label="Template"
        options={
          templates.length > 0
            ? templates.map(({ id, name, items }) => ({
                value: id,
                label: name,
                description: formatCount(items.length, 'item'),
              }))
            : [
                {
                  value: null,
                  label: 'None available',
                  description: 'Tap New template to write one.',
                },
              ]
        }
        requiredMessage="Choose a template, or create one."
      />
      <TextButton
        icon={Plus}
        label="New template"
        onPress={() => navigation.navigate('TemplateForm', { templateId: newTemplateId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The link's touch target provides the space above the next field.
  field: { marginBottom: -theme.spacing.md },
});
