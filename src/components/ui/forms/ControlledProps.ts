import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a field to one value of a react-hook-form form. */
export interface ControlledProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}
