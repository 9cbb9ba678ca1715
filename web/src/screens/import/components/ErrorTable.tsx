import { Text } from '@mantine/core';
import { useMemo, type ReactNode } from 'react';
import { LocalTable, type Column } from '../../../components';
import { EMPTY_VALUE } from '../../../utils/formatters';
import type { RowError } from '../parsing/rows';

const COLUMNS: Column<RowError>[] = [
  { header: 'Line', width: 64, getValue: error => error.line },
  { header: 'Field', width: 140, getValue: error => error.field },
  {
    header: 'Value',
    getValue: error => error.value,
    render: error => (
      <Text inherit truncate maw="12rem">
        {error.value || EMPTY_VALUE}
      </Text>
    ),
  },
  { header: 'Problem', getValue: error => error.message },
];

interface Props {
  title: string;
  errors: RowError[];
}

export function ErrorTable({ title, errors }: Props): ReactNode {
  const sortedErrors = useMemo(
    () => errors.toSorted((first, second) => first.line - second.line),
    [errors],
  );

  return errors.length > 0 && <LocalTable title={title} columns={COLUMNS} rows={sortedErrors} />;
}
