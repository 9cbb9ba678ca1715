import { expect, test } from 'vitest';
import { createFormatters } from './formatters';

const losAngeles = createFormatters({ currency: 'USD', timeZone: 'America/Los_Angeles' });
const auckland = createFormatters({ currency: 'NZD', timeZone: 'Pacific/Auckland' });

test('an instant is dated in the company time zone', () => {
  expect(losAngeles.formatDate('2026-04-01T00:30:00Z')).toBe('Mar 31, 2026');
});

test.each([losAngeles, auckland])('a date without a time keeps its day', formatters => {
  expect(formatters.formatDate('2026-04-01')).toBe('Apr 1, 2026');
});

test('a wall-clock time takes the offset of its own day', () => {
  expect(losAngeles.parseLocalTime('2026-03-08T01:30')).toBe('2026-03-08T09:30:00.000Z');
  expect(losAngeles.parseLocalTime('2026-03-08T03:30')).toBe('2026-03-08T10:30:00.000Z');
});

test('cents are shown as an amount', () => {
  expect(losAngeles.formatMoney(818000)).toBe('$8,180.00');
});
