import type { ReactElement } from 'react';
import type { ServiceCall } from '../../../api/schema';
import { AppText } from '../../../components/ui';
import { HistorySection } from './HistorySection';

interface Props {
  call: ServiceCall;
}

/** The parts of a history entry that only a call has. */
export function CallSections({ call }: Props): ReactElement {
  return (
    <>
      <HistorySection title={call.customerName}>
        <AppText selectable>{call.complaint}</AppText>
      </HistorySection>
      <HistorySection title="Findings">
        <AppText selectable color={call.findings ? 'text' : 'textSecondary'}>
          {call.findings || 'None recorded'}
        </AppText>
      </HistorySection>
      {call.damageFlag && (
        <HistorySection title="Customer damage">
          <AppText selectable>{call.damageNote}</AppText>
        </HistorySection>
      )}
    </>
  );
}
