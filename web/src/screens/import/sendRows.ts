import type { ApiClient } from '../../../../src/api/client';
import { fieldLimits } from '../../../../src/api/fieldLimits';
import type { ImportBatch, ImportBatchResult, ImportKind } from '../../../../src/api/schema';
import { KINDS } from './kinds';
import type { ImportRow, RowError } from './parsing/rows';
import { buildRowError } from './rowErrors';

const BATCH_SIZE = fieldLimits.ImportBatch.rows.maxItems;

export interface RowReport {
  /** The rows that add a record, or that add a schedule to a stored machine. */
  acceptedRows: ImportRow[];
  newScheduleCount: number;
  existingCount: number;
  errors: RowError[];
}

interface Options {
  kind: ImportKind;
  isDryRun: boolean;
  rows: ImportRow[];
  signal: AbortSignal;
  onProgress(sentCount: number): void;
}

/** Sends `rows` one batch at a time. Sending them again after a failure duplicates nothing. */
export async function sendRows(
  client: ApiClient,
  { kind, isDryRun, rows, signal, onProgress }: Options,
): Promise<RowReport> {
  const report: RowReport = { acceptedRows: [], newScheduleCount: 0, existingCount: 0, errors: [] };

  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    onProgress(offset);
    const batchRows = rows.slice(offset, offset + BATCH_SIZE);
    const batch: ImportBatch = { kind, isDryRun, offset, rows: batchRows.map(row => row.values) };
    const { data } = await client.post<ImportBatchResult>('/imports', batch, { signal });

    data.results.forEach((result, index) => {
      if (result.status === 'invalid') {
        report.errors.push(buildRowError(KINDS[kind], batchRows[index], result));
      } else if (result.status === 'existing') {
        report.existingCount += 1;
      } else {
        report.acceptedRows.push(batchRows[index]);
        report.newScheduleCount += result.status === 'new_schedule' ? 1 : 0;
      }
    });
  }
  return report;
}
