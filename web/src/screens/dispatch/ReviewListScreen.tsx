import { ClipboardCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import type { JobReview } from '../../../../src/api/schema';
import { DataTable, Page, type Column } from '../../components';
import { ResolveButton } from './components/ResolveButton';
import { ReviewItemList } from './components/ReviewItemList';
import { JOB_REFERENCE_COLUMNS } from './jobColumns';
import { REVIEW_KIND_LABELS } from './jobLabels';

const COLUMNS: Column<JobReview>[] = [
  ...JOB_REFERENCE_COLUMNS,
  {
    header: 'To review',
    width: '34%',
    getValue: review =>
      review.reviewItems
        .map(item => [REVIEW_KIND_LABELS[item.kind], item.detail].filter(Boolean).join(': '))
        .join('\n'),
    render: review => <ReviewItemList items={review.reviewItems} />,
  },
  {
    header: 'From',
    getValue: review => [...new Set(review.reviewItems.map(item => item.userName))].join(', '),
  },
  {
    header: 'Since',
    format: 'date',
    visibility: 'wide',
    getValue: review => review.reviewItems[0].createdAt,
  },
  {
    header: 'Actions',
    render: review => <ResolveButton job={review.job} items={review.reviewItems} />,
  },
];

export function ReviewListScreen(): ReactNode {
  return (
    <Page
      title="Review list"
      subtitle="Entries that arrived after a job was closed or reassigned, and PM work that needs a decision."
    >
      <DataTable
        name="Review list"
        path="/job-reviews"
        columns={COLUMNS}
        searchPlaceholder="Number, unit or customer"
        getRowPath={review => `/jobs/${review.id}`}
        emptyState={{
          icon: ClipboardCheck,
          title: 'Nothing to review',
          description: 'Late entries and conflicting changes appear here, so no work is lost.',
        }}
      />
    </Page>
  );
}
