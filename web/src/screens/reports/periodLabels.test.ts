import { expect, test } from 'vitest';
import { createPeriodFormatter } from './periodLabels';

test.each([
  ['2026-03-02', '2026-03-02', /^Mar 2$/],
  ['2026-03-02', '2026-03-08', /^Mar 2\s–\s8$/],
  ['2026-12-28', '2027-01-03', /^Dec 28\s–\sJan 3$/],
  ['2026-03-01', '2026-03-31', /^Mar 2026$/],
  ['2026-01-01', '2026-12-31', /^2026$/],
])('%s to %s is labelled %s', (fromDate, toDate, expected) => {
  const period = { fromDate, toDate };

  expect(createPeriodFormatter([period])(period)).toMatch(expected);
});

test('a month that is cut short is labelled as a month', () => {
  const periods = [
    { fromDate: '2026-02-26', toDate: '2026-02-28' },
    { fromDate: '2026-03-01', toDate: '2026-03-31' },
  ];

  expect(createPeriodFormatter(periods)(periods[0])).toBe('Feb 2026');
});
