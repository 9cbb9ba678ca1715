import { expect, test } from 'vitest';
import { createFormatters } from '../../utils/formatters';
import { buildCsv } from './csv';

const formatters = createFormatters({ currency: 'USD', timeZone: 'America/Los_Angeles' });

function exportCell(value, format?) {
  const csv = buildCsv([{ header: 'Value', format, getValue: () => value }], [{}], formatters);
  return csv.replace('\uFEFFValue\r\n', '');
}

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\tcmd', ' =1+1', '=1+1\nsecond line'])(
  'neutralizes the formula %j',
  text => {
    expect(exportCell(text)).toBe(`"'${text}"`);
  },
);

test('keeps markup and accents as they are', () => {
  expect(exportCell('<b>Ōtani & Sons</b>')).toBe('<b>Ōtani & Sons</b>');
});

test('writes negative cents as a plain number', () => {
  expect(exportCell(-81596, 'money')).toBe('-815.96');
});

test('writes an instant in the company time zone', () => {
  expect(exportCell('2026-04-01T00:30:00Z', 'dateTime')).toBe('2026-03-31 17:30');
});

test('omits a column of actions', () => {
  const columns = [{ header: 'Name', getValue: () => 'Harbor' }, { header: 'Actions' }];

  expect(buildCsv(columns, [{}], formatters)).toBe('\uFEFFName\r\nHarbor');
});
