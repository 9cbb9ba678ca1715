import { expect, test } from 'vitest';
import { CELL_PARSERS } from './cells';

const notation = { dateOrder: 'monthFirst', decimalSeparator: '.' };

test.each([
  ['decimal', '1,250 hrs', 1250],
  ['decimal', "1'250.5", 1250.5],
  ['integer', '2.019', 2019],
  ['integer', '2019.0', 2019],
  ['money', '$1,024.10', 102410],
  ['money', '18,50 €', 1850],
  ['money', 1.005, 101],
  ['terms', 'Net 45', 45],
  ['terms', 'Due on receipt', 0],
  ['boolean', 'YES', true],
  ['unit', 'Litres', 'L'],
  ['identifier', 4006381333931, '4006381333931'],
])('reads the %s %j', (type, cell, expected) => {
  expect(CELL_PARSERS[type].parseCell(cell, notation)).toBe(expected);
});

test.each([
  ['decimal', '12 or 13'],
  ['integer', '2019.5'],
  ['terms', '2/10 Net 30'],
  ['boolean', 'maybe'],
  ['unit', 'ft'],
  ['money', '50¢'],
  ['identifier', '1.23457E+11'],
  ['identifier', '4E+11'],
  ['identifier', 1234567890123450],
])('rejects the %s %j', (type, cell) => {
  expect(CELL_PARSERS[type].parseCell(cell, notation)).toBeNull();
});
