import { getPresetRange } from './dateRanges';

test.each([
  ['last7Days', '2028-03-25', '2028-03-31'],
  ['last30Days', '2028-03-02', '2028-03-31'],
  ['last90Days', '2028-01-02', '2028-03-31'],
  ['last12Months', '2027-04-01', '2028-03-31'],
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisYear', '2028-01-01', '2028-03-31'],
])('%s on March 31 of a leap year is %s to %s', (preset, from, to) => {
  expect(getPresetRange(preset, '2028-03-31')).toEqual({ from, to });
});
