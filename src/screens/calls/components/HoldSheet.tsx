import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { fieldLimits } from '../../../api/fieldLimits';
import { FormSheet, FormTextField } from '../../../components/ui';
import { getErrorCodeMessage } from '../../../domain/errorMessages';
import { useSaveOperation } from '../../../hooks';

interface Props {
  jobId: string;
}

export function HoldSheet({ jobId }: Props): ReactElement {
  const form = useForm({ defaultValues: { reason: '' } });
  const saveOperation = useSaveOperation();

  return (
    <FormSheet
      form={form}
      title="Why is this call waiting?"
      submitLabel="Put On Hold"
      successMessage="Call put on hold"
      onSubmit={({ reason }) => saveOperation('holdCall', { jobId, reason: reason.trim() })}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="For example, waiting for a part"
        hint="Putting a call on hold stops its timer."
        limits={fieldLimits.HoldCallPayload.reason}
        requiredMessage={getErrorCodeMessage('reason_required')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
