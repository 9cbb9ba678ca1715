import { expect, test } from 'vitest';
import { KINDS } from '../kinds';
import { suggestMapping } from './columnMapping';

const { fields } = KINDS.machines;

test.each(['Serial Number', 'serial', 'S/N', 'SERIAL_NO', 'Serial #'])(
  'maps %j to the serial',
  header => {
    expect(suggestMapping(['Notes', header], fields)).toEqual({ serial: 1 });
  },
);

test.each(['Unit', 'Fleet No', 'unitNumber', 'Equipment ID'])(
  'maps %j to the unit number',
  header => {
    expect(suggestMapping([header], fields)).toEqual({ unitNumber: 0 });
  },
);

test('prefers the more specific of two headers', () => {
  expect(suggestMapping(['Type', 'Description'], fields)).toEqual({ description: 1 });
});

test('ignores a unit in parentheses', () => {
  expect(suggestMapping(['Price (USD)'], KINDS.parts.fields)).toEqual({ priceCents: 0 });
});

test('tells the last PM hours from the last PM date', () => {
  expect(suggestMapping(['Last PM (hrs)', 'Last PM'], fields)).toEqual({
    lastDoneHours: 0,
    lastDoneAt: 1,
  });
});
