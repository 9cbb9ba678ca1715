import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '../Option';
import { SegmentedControl } from '../SegmentedControl';
import type { ControlledProps } from './ControlledProps';
import { Field } from './Field';

interface Props<Values extends FieldValues> extends ControlledProps<Values> {
  label: string;
  options: Option<string>[];
}

export function FormSegmentedField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: Props<Values>): ReactElement {
  const { field } = useController({ control, name });

  return (
    <Field label={label}>
      <SegmentedControl
        segmentRole="radio"
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
