import { minutesInHour } from 'date-fns/constants';
import type { ReportJob } from '../../../../src/api/schema';
import type { Column } from '../../components';

export const JOB_COLUMNS: Column<ReportJob>[] = [
  { header: 'Job', getValue: job => job.jobTitle },
  { header: 'Unit', getValue: job => job.unitNumber },
];
export const CUSTOMER_COLUMN: Column<{ customerName: string }> = {
  header: 'Customer',
  getValue: row => row.customerName,
};
export const TECHNICIAN_COLUMN: Column<ReportJob> = {
  header: 'Technician',
  getValue: job => job.assigneeName,
};

export function getJobPath({ jobId }: ReportJob): string {
  return `/jobs/${jobId}`;
}

export function convertToHours(minutes: number | null): number | null {
  return minutes && Number((minutes / minutesInHour).toFixed(2));
}

export function convertToPercent(rate: number | null): number | null {
  return rate && Number((rate * 100).toFixed(1));
}
