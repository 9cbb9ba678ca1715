import { expect, onTestFinished, test, vi } from 'vitest';
import { parseDate } from './dates';

test.each([
  '2025-02-05',
  '2025/2/5',
  '20250205',
  '2/5/2025',
  '02-05-25',
  '5 Feb 2025',
  '05-FEB-25',
  'Wednesday, February 5th, 2025',
])('reads %j as February 5', text => {
  expect(parseDate(text, 'monthFirst')).toBe('2025-02-05');
});

test('reads the day first when told to', () => {
  expect(parseDate('02.05.2025', 'dayFirst')).toBe('2025-05-02');
});

test.each([
  ['2/5/2025 5:30 PM', '2025-02-05T17:30:00'],
  ['2025-02-05 17:30:15', '2025-02-05T17:30:15'],
  ['2025-02-05T17:30:15.250Z', '2025-02-05T17:30:15Z'],
  ['2025-02-05T17:30:00+0100', '2025-02-05T17:30:00+01:00'],
])('keeps the time of %j', (text, expected) => {
  expect(parseDate(text, 'monthFirst')).toBe(expected);
});

test.each([
  '2025-02-30',
  '13/13/2025',
  '45693',
  '2025',
  'Feb 2025',
  'last spring',
  '2025-02-05 25:00',
])('rejects %j', text => {
  expect(parseDate(text, 'monthFirst')).toBeNull();
});

test('keeps a time that the browser’s time zone skips on the day of the import', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles').setSystemTime('2026-03-08T20:00:00Z');
  onTestFinished(() => {
    vi.unstubAllEnvs().useRealTimers();
  });

  expect(parseDate('2025-02-05 02:30', 'monthFirst')).toBe('2025-02-05T02:30:00');
});
