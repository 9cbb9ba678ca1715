import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { fieldLimits } from '../../../api/fieldLimits';
import type { SaveTemplatePayload } from '../../../api/schema';
import { Button, FormSection, FormTextField, IconButton } from '../../../components/ui';
import { theme } from '../../../theme';

interface Props {
  control: Control<SaveTemplatePayload>;
}

export function TemplateItemFields({ control }: Props): ReactElement {
  const { fields, insert, remove, move } = useFieldArray({ control, name: 'items' });
  const canAddItem = fields.length < fieldLimits.SaveTemplatePayload.items.maxItems;

  function insertItem(index: number): void {
    insert(index, { id: generateUuid(), text: '' }, { focusName: `items.${index}.text` });
  }

  return (
    <FormSection>
      {fields.map((field, index) => (
        <View key={field.id} style={styles.row}>
          <View style={styles.field}>
            <FormTextField
              control={control}
              name={`items.${index}.text`}
              label={`Item ${index + 1}`}
              limits={{ maxLength: fieldLimits.TemplateItem.text.maxLength }}
              validate={index === 0 ? requireItem : undefined}
              multiline
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={canAddItem ? () => insertItem(index + 1) : undefined}
            />
          </View>
          {fields.length > 1 && (
            <View style={styles.actions}>
              {index > 0 && (
                <IconButton
                  icon={ArrowUp}
                  label={`Move item ${index + 1} up`}
                  onPress={() => move(index, index - 1)}
                />
              )}
              <IconButton
                icon={Trash}
                label={`Remove item ${index + 1}`}
                color="danger"
                onPress={() => remove(index)}
              />
            </View>
          )}
        </View>
      ))}
      {canAddItem && (
        <Button
          label="Add item"
          icon={Plus}
          variant="secondary"
          onPress={() => insertItem(fields.length)}
        />
      )}
    </FormSection>
  );
}

function requireItem(_: string, { items }: SaveTemplatePayload): string | undefined {
  return items.some(item => item.text.trim() !== '') ? undefined : 'Enter at least one item.';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
  actions: { marginRight: -theme.spacing.md },
});
