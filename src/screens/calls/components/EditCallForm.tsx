import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ServiceCall } from '../../../api/schema';
import { FormScreen } from '../../../components/ui';
import { useSaveOperation } from '../../../hooks';
import { EMPTY_CALL_VALUES, getCallDetails, getChangedDetails, type CallValues } from '../callForm';
import { CallFields } from './CallFields';

interface Props {
  call: ServiceCall;
}

export function EditCallForm({ call }: Props): ReactElement {
  const [originalDetails] = useState(() => getCallDetails(call));
  const form = useForm<CallValues>({ defaultValues: { ...EMPTY_CALL_VALUES, ...originalDetails } });
  const saveOperation = useSaveOperation();

  async function updateCall(values: CallValues): Promise<void> {
    const changedDetails = getChangedDetails(originalDetails, values);
    if (Object.keys(changedDetails).length > 0) {
      await saveOperation('updateCall', { jobId: call.id, ...changedDetails });
    }
  }

  return (
    <FormScreen
      form={form}
      title="Edit Call"
      submitLabel="Save changes"
      successMessage="Call updated"
      onSubmit={updateCall}
    >
      <CallFields form={form} />
    </FormScreen>
  );
}
