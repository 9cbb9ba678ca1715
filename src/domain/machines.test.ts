import { buildMachine } from '../../dev/testing/recordBuilders';
import { isUnitNumberTaken, suggestCustomerUnitNumber } from './machines';

const boomLift = buildMachine({ unitNumber: 'U-104' });
const machines = [boomLift];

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
