import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { fieldLimits } from '../../../api/fieldLimits';
import { FormSheet, FormTextField } from '../../../components/ui';
import { useSaveOperation } from '../../../hooks';

interface Props {
  jobId: string;
}

export function AddItemSheet({ jobId }: Props): ReactElement {
  const form = useForm({ defaultValues: { text: '' } });
  const saveOperation = useSaveOperation();

  return (
    <FormSheet
      form={form}
      title="Add item"
      submitLabel="Save item"
      successMessage="Item added"
      onSubmit={({ text }) =>
        saveOperation('addChecklistItem', { id: generateUuid(), jobId, text: text.trim() })
      }
    >
      <FormTextField
        control={form.control}
        name="text"
        label="What else did you check?"
        hint="It is added to this job only."
        limits={fieldLimits.AddChecklistItemPayload.text}
        requiredMessage="Describe the item."
        autoFocus
      />
    </FormSheet>
  );
}
