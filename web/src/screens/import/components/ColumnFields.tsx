import { Alert, Input, Select, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import type { ImportField } from '../kinds';
import type { MappingValues, SheetColumn } from '../mappingValues';
import classes from './Import.module.css';

interface Props {
  form: UseFormReturnType<MappingValues>;
  fields: ImportField[];
  columns: SheetColumn[];
}

export function ColumnFields({ form, fields, columns }: Props): ReactNode {
  const { mapping } = form.values;
  const options = columns.map(({ name }, index) => ({ value: String(index), label: name }));
  const missingFields = fields.filter(
    field => field.isRequired && mapping[field.key] === undefined,
  );
  const unmappedColumns = columns.filter((_, index) => !Object.values(mapping).includes(index));

  return (
    <>
      {missingFields.map(({ key, label }) => (
        <Alert key={key} color="yellow" icon={<CircleAlert size={18} />} mb="xs">
          No {label.toLowerCase()} column was found. Choose it below, or add it to your file.
        </Alert>
      ))}
      <Text component="div" size="xs" fw={700} c="dimmed" className={classes.mappingRow}>
        <span>In Wrenchline</span>
        <span>Column in your file</span>
        <span>Examples</span>
      </Text>
      {fields.map(({ key, label, isRequired }) => {
        const columnIndex = mapping[key];
        return (
          <div key={key} className={classes.mappingRow}>
            <Input.Label htmlFor={`column-${key}`} required={isRequired}>
              {label}
            </Input.Label>
            <Select
              {...form.getInputProps(`mapping.${key}`)}
              id={`column-${key}`}
              aria-label={label}
              placeholder={isRequired ? 'Choose a column' : 'Not imported'}
              required={isRequired}
              clearable={!isRequired}
              allowDeselect={!isRequired}
              data={options}
              value={columnIndex?.toString() ?? null}
              onChange={value =>
                form.setFieldValue(`mapping.${key}`, value === null ? undefined : Number(value))
              }
            />
            <Text c="dimmed" truncate>
              {columnIndex !== undefined && columns[columnIndex].examples}
            </Text>
          </div>
        );
      })}
      {unmappedColumns.length > 0 && (
        <Text mt="sm">
          <b>Columns that will not be imported:</b>{' '}
          {unmappedColumns.map(column => column.name).join(', ')}
        </Text>
      )}
    </>
  );
}
