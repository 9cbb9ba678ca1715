import type { AgingAmounts } from '../../../../src/api/schema';

export const AGING_BUCKETS: { key: keyof AgingAmounts; label: string }[] = [
  { key: 'currentCents', label: 'Current' },
  { key: 'days1To30Cents', label: '1–30 days' },
  { key: 'days31To60Cents', label: '31–60 days' },
  { key: 'days61To90Cents', label: '61–90 days' },
  { key: 'over90Cents', label: 'Over 90' },
  { key: 'creditCents', label: 'Credit' },
  { key: 'totalCents', label: 'Total' },
];
