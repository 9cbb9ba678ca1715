import type { ReactNode } from 'react';
import type { AgingAmounts } from '../../../../../src/api/schema';
import { Section } from '../../../components';
import { useFormatters } from '../../../hooks';
import { AGING_BUCKETS } from '../agingBuckets';
import { AmountSummary } from './AmountSummary';

interface Props {
  asOfDate: string;
  amounts: AgingAmounts;
}

export function AgingSummary({ asOfDate, amounts }: Props): ReactNode {
  const { formatDate } = useFormatters();

  return (
    <Section title={`Days past due on ${formatDate(asOfDate)}`}>
      <AmountSummary
        amounts={AGING_BUCKETS.map(({ key, label }) => ({ label, cents: amounts[key] }))}
      />
    </Section>
  );
}
