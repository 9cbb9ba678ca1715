import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { ControlledProps } from './ControlledProps';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';

type Props<Values extends FieldValues> = ControlledProps<Values> &
  Pick<SwitchRowProps, 'label' | 'description'>;

export function FormSwitchField<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: Props<Values>): ReactElement {
  const { field } = useController({ control, name });

  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
