import { Button, Checkbox } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { ImportKind } from '../../../../../src/api/schema';
import { Form, NavigationGuard } from '../../../components';
import { useApiMutation, useOperation } from '../../../hooks';
import { formatCount } from '../../../utils/formatters';
import { KINDS } from '../kinds';
import { listErrorLines } from '../rowErrors';
import { buildStarterTemplate } from '../schedules';
import type { RowReport } from '../sendRows';
import { useRowSender } from '../useRowSender';
import { ErrorTable } from './ErrorTable';
import { PreviewSummary } from './PreviewSummary';
import { PreviewTable } from './PreviewTable';
import { StepFooter } from './StepFooter';

interface Props {
  kind: ImportKind;
  preview: RowReport;
  starterTemplateId: string;
  onImported(result: RowReport): void;
  onBack(): void;
}

export function ReviewStep({
  kind,
  preview,
  starterTemplateId,
  onImported,
  onBack,
}: Props): ReactNode {
  const { noun, fields } = KINDS[kind];
  const { acceptedRows } = preview;
  const errorLineCount = listErrorLines(preview.errors).size;
  const rowSender = useRowSender(kind, { isDryRun: false });
  const saveTemplate = useOperation('saveTemplate');
  const createDueJobs = useApiMutation(client =>
    client.post('/imports/due-jobs', undefined, { timeout: 0 }),
  );
  const form = useForm({ initialValues: { skipsErrors: false } });

  async function importRows(): Promise<void> {
    if (acceptedRows.some(row => row.values.templateId === starterTemplateId)) {
      await saveTemplate.send(buildStarterTemplate(starterTemplateId));
    }
    const { errors } = await rowSender.send(acceptedRows);
    if (kind === 'machines' || kind === 'readings') {
      // The import does not wait for this request, because the hourly scan covers its failure.
      createDueJobs.mutate();
    }
    // After an interruption, the rows that the first attempt stored come back as existing.
    const rejectedLines = listErrorLines(errors);
    onImported({
      ...preview,
      acceptedRows: acceptedRows.filter(row => !rejectedLines.has(row.line)),
      errors: [...preview.errors, ...errors],
    });
  }

  const footer = (
    <StepFooter
      backLabel="Back"
      progressLabel="Importing"
      progress={rowSender.progress}
      onBack={onBack}
    >
      {errorLineCount > 0 && acceptedRows.length > 0 && (
        <Checkbox
          label={`Skip ${formatCount(errorLineCount, 'line')} with problems`}
          disabled={form.submitting}
          {...form.getInputProps('skipsErrors', { type: 'checkbox' })}
        />
      )}
      <Button
        type="submit"
        loading={form.submitting}
        disabled={acceptedRows.length === 0 || (errorLineCount > 0 && !form.values.skipsErrors)}
      >
        {acceptedRows.length > 0
          ? `Import ${formatCount(acceptedRows.length, noun)}`
          : 'Nothing to import'}
      </Button>
    </StepFooter>
  );

  return (
    <>
      <Form form={form} onSubmit={importRows} footer={footer}>
        <PreviewSummary preview={preview} errorLineCount={errorLineCount} />
      </Form>
      <ErrorTable title="Problems" errors={preview.errors} />
      {acceptedRows.length > 0 && <PreviewTable fields={fields} rows={acceptedRows} />}
      {form.submitting && (
        <NavigationGuard message="Stop the import? Rows imported so far are kept, and importing the file again adds the rest." />
      )}
    </>
  );
}
