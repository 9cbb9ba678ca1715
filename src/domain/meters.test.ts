import { getMeterWarning } from './meters';

const latestReading = { hours: 1200, takenAt: '2026-03-01T00:00:00Z' };
const tenDaysLater = Date.parse('2026-03-11T00:00:00Z');

test('a reading below the last one names the last one', () => {
  expect(getMeterWarning(1150, latestReading, tenDaysLater)).toBe(
    'Lower than last reading 1,200 h',
  );
});

test('a reading that adds more hours than have elapsed gets a warning', () => {
  expect(getMeterWarning(12100, latestReading, tenDaysLater)).toContain('Adds 10,900 h');
});

test.each([1200, 1210, 1440])('a plausible reading of %d gets no warning', hours => {
  expect(getMeterWarning(hours, latestReading, tenDaysLater)).toBeNull();
});

test('a first reading gets no warning', () => {
  expect(getMeterWarning(9000, undefined, tenDaysLater)).toBeNull();
});
