import type { ReactNode } from 'react';
import type { ReportedCall } from '../../../../src/api/schema';
import { TechnicianPicker, type Column } from '../../components';
import { ReportPage } from './components/ReportPage';
import { ReportQuery } from './components/ReportQuery';
import { ReportTable } from './components/ReportTable';
import { ServiceCharts } from './components/ServiceCharts';
import { ServiceSummary } from './components/ServiceSummary';
import {
  convertToHours,
  CUSTOMER_COLUMN,
  getJobPath,
  JOB_COLUMNS,
  TECHNICIAN_COLUMN,
} from './reportColumns';
import { useRecordFilter } from './useRecordFilter';

const COLUMNS: Column<ReportedCall>[] = [
  ...JOB_COLUMNS,
  CUSTOMER_COLUMN,
  TECHNICIAN_COLUMN,
  { header: 'Created', format: 'date', getValue: call => call.createdAt },
  {
    header: 'Turnaround hours',
    format: 'hours',
    getValue: call => convertToHours(call.turnaroundMinutes),
  },
];

export function ServiceReportScreen(): ReactNode {
  const { id: technicianId, pickerProps } = useRecordFilter('Technician');

  return (
    <ReportPage
      description="Calls created in the date range, without the cancelled ones."
      filters={<TechnicianPicker {...pickerProps} />}
    >
      {range => (
        <>
          <ReportQuery path="/reports/summary" query={{ ...range, technicianId }}>
            {report => (
              <ServiceSummary report={report}>
                <ReportQuery path="/reports/service" query={{ ...range, technicianId }}>
                  {({ periods }) => <ServiceCharts periods={periods} />}
                </ReportQuery>
              </ServiceSummary>
            )}
          </ReportQuery>
          <ReportTable
            name="Calls"
            path="/reports/service/calls"
            query={{ ...range, technicianId }}
            columns={COLUMNS}
            emptyTitle="No calls"
            getRowPath={getJobPath}
          />
        </>
      )}
    </ReportPage>
  );
}
