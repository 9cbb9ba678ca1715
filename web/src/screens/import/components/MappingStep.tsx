import { Button } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMemo, type ReactNode } from 'react';
import { Form, Section } from '../../../components';
import { KINDS } from '../kinds';
import { listColumns, suggestValues, type MappingValues } from '../mappingValues';
import { inferNotation } from '../parsing/notation';
import { parseRows } from '../parsing/rows';
import { addSchedule, hasScheduleFields } from '../schedules';
import type { RowReport } from '../sendRows';
import { useRowSender } from '../useRowSender';
import { ColumnFields } from './ColumnFields';
import type { ChosenFile } from './FileStep';
import { NotationFields } from './NotationFields';
import { ScheduleFields } from './ScheduleFields';
import { SheetFields } from './SheetFields';
import { StepFooter } from './StepFooter';

interface Props {
  file: ChosenFile;
  starterTemplateId: string;
  onChecked(preview: RowReport): void;
  onBack(): void;
}

export function MappingStep({ file, starterTemplateId, onChecked, onBack }: Props): ReactNode {
  const kind = KINDS[file.kind];
  const rowSender = useRowSender(file.kind, { isDryRun: true });
  const form = useForm<MappingValues>({
    initialValues: suggestValues(file.sheets, kind.fields),
    validate: { intervalHours: (_, values) => validateIntervals(values) },
  });
  const { sheetIndex, headerIndex, mapping } = form.values;
  const sheet = useMemo(
    () => ({ ...file.sheets[sheetIndex], headerIndex }),
    [file, sheetIndex, headerIndex],
  );
  const notation = useMemo(
    () => inferNotation(sheet, kind.fields, mapping),
    [sheet, kind, mapping],
  );

  async function checkRows(values: MappingValues): Promise<void> {
    const { rows, errors } = parseRows(sheet, kind, mapping, {
      dateOrder: notation.dateOrder.value ?? values.dateOrder!,
      decimalSeparator: notation.decimalSeparator.value ?? values.decimalSeparator!,
    });
    const report = await rowSender.send(rows.map(row => addSchedule(row, values)));
    onChecked({ ...report, errors: [...errors, ...report.errors] });
  }

  const footer = (
    <StepFooter
      backLabel="Choose another file"
      progressLabel="Checking"
      progress={rowSender.progress}
      onBack={onBack}
    >
      <Button type="submit" loading={form.submitting}>
        Check rows
      </Button>
    </StepFooter>
  );

  return (
    <Form form={form} onSubmit={checkRows} footer={footer}>
      <Section
        title={`${kind.title} from ${file.name}`}
        actions={
          <SheetFields
            sheets={file.sheets}
            sheetIndex={sheetIndex}
            headerIndex={headerIndex}
            onChange={(...indexes) =>
              form.setValues(suggestValues(file.sheets, kind.fields, ...indexes))
            }
          />
        }
      >
        <ColumnFields form={form} fields={kind.fields} columns={listColumns(sheet)} />
      </Section>
      <NotationFields form={form} notation={notation} />
      {hasScheduleFields(mapping) && (
        <ScheduleFields form={form} starterTemplateId={starterTemplateId} />
      )}
    </Form>
  );
}

function validateIntervals({ mapping, intervalHours, intervalDays }: MappingValues): string | null {
  const hasInterval =
    (intervalHours ?? intervalDays ?? mapping.intervalHours ?? mapping.intervalDays) !== undefined;
  return hasScheduleFields(mapping) && !hasInterval ? 'Enter hours, days or both.' : null;
}
