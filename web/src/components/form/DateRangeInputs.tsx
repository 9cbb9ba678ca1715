import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import type { DateParam } from '../../hooks/useDateParam';
import { DateInput } from './DateInput';

interface Props {
  from: DateParam;
  to: DateParam;
}

export function DateRangeInputs({ from, to }: Props): ReactNode {
  return (
    <Group gap="xs" align="flex-start">
      <DateInput label="From" w={170} {...from.inputProps} />
      <DateInput
        label="To"
        w={170}
        error={from.date > to.date && 'Must not be before From'}
        {...to.inputProps}
      />
    </Group>
  );
}
