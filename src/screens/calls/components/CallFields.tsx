import type { ReactElement, ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { fieldLimits } from '../../../api/fieldLimits';
import { DateField } from '../../../components/dates/DateField';
import {
  FormSection,
  FormSegmentedField,
  FormSwitchField,
  FormTextField,
} from '../../../components/ui';
import { PRIORITY_LABELS } from '../../../domain/labels';
import type { CallValues } from '../callForm';
import { CustomerFields } from './CustomerFields';

const PRIORITY_OPTIONS = Object.entries(PRIORITY_LABELS).map(([value, label]) => ({
  value,
  label,
}));
const LIMITS = fieldLimits.CreateCallPayload;

interface Props {
  form: UseFormReturn<CallValues>;
  assigneeField?: ReactNode;
}

export function CallFields({ form, assigneeField }: Props): ReactElement {
  const { control } = form;
  const { field: dueAtField } = useController({ control, name: 'dueAt' });

  return (
    <>
      <FormSection>
        <CustomerFields form={form} />
        <FormTextField
          control={control}
          name="complaint"
          label="Complaint"
          placeholder="What is wrong with the machine?"
          limits={LIMITS.complaint}
          requiredMessage="Describe the problem."
          multiline
        />
        <FormSegmentedField
          control={control}
          name="priority"
          label="Priority"
          options={PRIORITY_OPTIONS}
        />
        {assigneeField}
        <FormSwitchField
          control={control}
          name="isMachineDown"
          label="Machine is down"
          description="It can’t be used until it is repaired."
        />
      </FormSection>
      <FormSection>
        <DateField
          label="Due (optional)"
          mode="datetime"
          value={dueAtField.value ? new Date(dueAtField.value) : null}
          onChange={date => dueAtField.onChange(date?.toISOString() ?? null)}
          isClearable
        />
        <FormTextField
          control={control}
          name="siteNote"
          label="Site note (optional)"
          placeholder="Gate, access, where to find the machine"
          limits={LIMITS.siteNote}
          multiline
        />
        <FormTextField
          control={control}
          name="customerReference"
          label="PO or contract (optional)"
          limits={LIMITS.customerReference}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormSection>
    </>
  );
}
