import { buildMachine } from '../../dev/testing/recordBuilders';
import {
  isUnitNumberTaken,
  lookUpMachines,
  searchMachines,
  suggestCustomerUnitNumber,
} from './machines';

const boomLift = buildMachine({ unitNumber: 'U-104', serial: 'Z4521' });
const loader = buildMachine({
  unitNumber: 'U-1040',
  serial: 'U-104',
  make: 'Bobcat',
  model: 'S70',
});
const machines = [boomLift, loader];

test('lookup ignores case and spaces, and prefers a unit number to a serial', () => {
  expect(lookUpMachines(machines, ' u-104 ')).toEqual([boomLift]);
});

test('lookup finds a serial', () => {
  expect(lookUpMachines(machines, 'z4521')).toEqual([boomLift]);
});

test('a blank lookup does not match a machine without a serial', () => {
  expect(lookUpMachines([buildMachine({ serial: '' })], ' ')).toEqual([]);
});

test('search matches words from different fields in any order', () => {
  expect(searchMachines(machines, 's70 BOB')).toEqual([loader]);
});

test('a unit number that differs only in case is taken', () => {
  expect(isUnitNumberTaken(machines, 'u-104')).toBe(true);
});

test('an edited machine can keep its unit number', () => {
  expect(isUnitNumberTaken(machines, 'U-104', boomLift.id)).toBe(false);
});

test.each([
  [['U-104'], 'C-0001'],
  [['C-0001', 'c-0007', 'C-12'], 'C-0008'],
])('after %j the suggested customer unit is %s', (unitNumbers, expected) => {
  expect(suggestCustomerUnitNumber(unitNumbers.map(unitNumber => ({ unitNumber })))).toBe(expected);
});
