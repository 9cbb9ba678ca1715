import { Stack } from '@mantine/core';
import { ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import type { DamageReport } from '../../../../src/api/schema';
import { DataTable, Page, type Column, type Filter } from '../../components';
import { useUrlParams } from '../../hooks';
import { PhotoGallery } from './components/PhotoGallery';
import { ReviewDamageButton } from './components/ReviewDamageButton';
import { UserText } from './components/UserText';
import { JOB_REFERENCE_COLUMNS } from './jobColumns';

const FILTERS: Filter[] = [
  {
    param: 'isReviewed',
    label: 'Status',
    defaultValue: 'false',
    options: [
      { value: 'false', label: 'To review' },
      { value: 'true', label: 'Reviewed' },
    ],
  },
];

const COLUMNS: Column<DamageReport>[] = [
  ...JOB_REFERENCE_COLUMNS,
  {
    header: 'Damage',
    width: '34%',
    getValue: report => report.note,
    render: report => (
      <Stack gap={6} py={4}>
        <UserText>{report.note}</UserText>
        <PhotoGallery
          thumbnailSize={56}
          photos={report.photoIds.map(id => ({ id, caption: report.note }))}
        />
      </Stack>
    ),
  },
  { header: 'Flagged by', visibility: 'wide', getValue: report => report.flaggedByName },
  { header: 'Flagged', format: 'date', getValue: report => report.flaggedAt },
];

const ACTIONS_COLUMN: Column<DamageReport> = {
  header: 'Actions',
  render: report => <ReviewDamageButton jobId={report.id} note={report.note} />,
};

export function DamageInboxScreen(): ReactNode {
  const isReviewed = useUrlParams().getParam('isReviewed') === 'true';

  return (
    <Page
      title="Damage inbox"
      subtitle="Damage caused by customers. You bill or waive it when the call is closed."
    >
      <DataTable
        name="Damage"
        path="/damage-reports"
        query={{ order: isReviewed ? 'desc' : 'asc' }}
        columns={isReviewed ? COLUMNS : [...COLUMNS, ACTIONS_COLUMN]}
        searchPlaceholder="Number, unit, customer or damage"
        filters={FILTERS}
        getRowPath={report => `/jobs/${report.id}`}
        emptyState={{
          icon: ShieldCheck,
          title: 'No damage to review',
          description: 'Calls appear here when a technician flags customer damage.',
        }}
      />
    </Page>
  );
}
