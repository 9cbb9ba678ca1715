import type { JobSummary } from '../../../../src/api/schema';
import type { Column } from '../../components';
import { formatJobTitle } from './jobLabels';

/** The leading columns of a list whose rows each refer to a job. */
export const JOB_REFERENCE_COLUMNS: Column<{ job: JobSummary }>[] = [
  { header: 'Job', width: 96, getValue: ({ job }) => formatJobTitle(job) },
  { header: 'Unit', width: 76, getValue: ({ job }) => job.unitNumber },
  { header: 'Customer', getValue: ({ job }) => job.customerName },
];
