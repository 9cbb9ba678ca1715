import { expect, test } from 'vitest';
import { KINDS } from '../kinds';
import { inferNotation } from './notation';

function inferFromColumn(key, cells) {
  const sheet = {
    name: 'readings.csv',
    headerIndex: 0,
    rows: [[key], ...cells.map(cell => [cell])],
  };
  return inferNotation(sheet, KINDS.readings.fields, { [key]: 0 });
}

test('asks about a date order that no date settles', () => {
  expect(inferFromColumn('takenAt', ['01/01/2025', '02/05/2025']).dateOrder).toEqual({
    ambiguousCell: { line: 3, text: '02/05/2025' },
  });
});

test('one day above 12 settles the date order', () => {
  expect(inferFromColumn('takenAt', ['02/05/2025', '25/05/2025']).dateOrder).toEqual({
    value: 'dayFirst',
  });
});

test('asks when dates contradict each other', () => {
  expect(
    inferFromColumn('takenAt', ['02/05/2025', '25/05/2025', '05/25/2025']).dateOrder.ambiguousCell
      .line,
  ).toBe(2);
});

test('asks about a separator that no number settles', () => {
  expect(inferFromColumn('hours', ['900', '1,250']).decimalSeparator).toEqual({
    ambiguousCell: { line: 3, text: '1,250' },
  });
});

test.each([
  ['12,5', ','],
  ['1.250.000', ','],
  ['12.5', '.'],
  ['1,250.75', '.'],
])('%j settles the decimal separator', (text, expected) => {
  expect(inferFromColumn('hours', ['1.250', text]).decimalSeparator).toEqual({ value: expected });
});

test('a numeric workbook cell raises no question', () => {
  expect(inferFromColumn('hours', [1.125]).decimalSeparator.ambiguousCell).toBeUndefined();
});
