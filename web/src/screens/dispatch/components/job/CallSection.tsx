import type { ReactNode } from 'react';
import type { ServiceCall } from '../../../../../../src/api/schema';
import { PRIORITY_LABELS } from '../../../../../../src/domain/labels';
import { FieldGrid, RecordLink, Section } from '../../../../components';
import { useFormatters } from '../../../../hooks';

interface Props {
  call: ServiceCall;
}

export function CallSection({ call }: Props): ReactNode {
  const { formatInTimeZone } = useFormatters();

  return (
    <Section
      title="Service call"
      actions={
        call.sourcePmJobId && (
          <RecordLink to={`/jobs/${call.sourcePmJobId}`}>View the PM job it follows</RecordLink>
        )
      }
    >
      <FieldGrid
        fields={[
          { label: 'Complaint', value: call.complaint, isFullWidth: true },
          { label: 'Findings', value: call.findings, isFullWidth: true },
          { label: 'Priority', value: PRIORITY_LABELS[call.priority] },
          { label: 'Due', value: call.dueAt && formatInTimeZone(call.dueAt, 'MMM d, h:mm a') },
          { label: 'PO or rental contract', value: call.customerReference },
        ]}
      />
    </Section>
  );
}
