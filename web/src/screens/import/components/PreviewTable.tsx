import { Text } from '@mantine/core';
import { memo, type ReactNode } from 'react';
import { LocalTable, type Column } from '../../../components';
import { EMPTY_VALUE } from '../../../utils/formatters';
import type { FieldType, ImportField } from '../kinds';
import type { ImportRow } from '../parsing/rows';

const CELL_FORMATS: Partial<Record<FieldType, Column<ImportRow>['format']>> = {
  decimal: 'number',
  money: 'money',
  date: 'date',
};

const LINE_COLUMN: Column<ImportRow> = { header: 'Line', width: 64, getValue: row => row.line };

interface Props {
  fields: ImportField[];
  rows: ImportRow[];
}

// Memoized because the import's progress re-renders the parent after every batch.
export const PreviewTable = memo(({ fields, rows }: Props): ReactNode => {
  const usedFields = fields.filter(({ key }) => rows.some(row => row.values[key] !== undefined));

  return (
    <LocalTable
      title="Rows to import"
      columns={[LINE_COLUMN, ...usedFields.map(buildColumn)]}
      rows={rows}
    />
  );
});

function buildColumn({ key, label, type }: ImportField): Column<ImportRow> {
  const format = CELL_FORMATS[type];

  function getValue({ values: { [key]: value } }: ImportRow): string | number | undefined {
    if (typeof value === 'boolean') {
      return value ? 'Yes' : 'No';
    }
    return value;
  }

  const renderText = (row: ImportRow): ReactNode => (
    <Text inherit truncate maw="16rem">
      {getValue(row) ?? EMPTY_VALUE}
    </Text>
  );
  return { header: label, format, getValue, render: format ? undefined : renderText };
}
