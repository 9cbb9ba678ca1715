import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { fieldLimits } from '../../api/fieldLimits';
import { useSaveOperation } from '../../hooks';
import { SignaturePad } from '../signature/SignaturePad';
import { Field, FormSheet, FormTextField } from '../ui';

interface Props {
  jobId: string;
}

export function SignOffSheet({ jobId }: Props): ReactElement {
  const form = useForm({ defaultValues: { signerName: '', path: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'path',
    rules: { required: 'Ask the customer to sign in the box.' },
  });
  const saveOperation = useSaveOperation();

  return (
    <FormSheet
      form={form}
      title="Customer sign-off"
      submitLabel="Save signature"
      successMessage="Signature saved"
      onSubmit={({ signerName, path }) =>
        saveOperation('signJob', { jobId, signerName: signerName.trim(), path })
      }
    >
      <FormTextField
        control={form.control}
        name="signerName"
        label="Signed by"
        limits={fieldLimits.SignJobPayload.signerName}
        requiredMessage="Enter the name of the person signing."
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field label="Signature" error={fieldState.error?.message}>
        <SignaturePad value={field.value} onChange={field.onChange} />
      </Field>
    </FormSheet>
  );
}
