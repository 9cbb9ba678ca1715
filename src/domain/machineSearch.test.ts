import { buildMachine } from '../../dev/testing/recordBuilders';
import { lookUpMachines, searchMachines, suggestMachines } from './machineSearch';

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

test('search lists unit number matches first', () => {
  const generator = buildMachine({ unitNumber: 'U-7', serial: 'G104' });

  expect(searchMachines([generator, boomLift], '104')).toEqual([boomLift, generator]);
});

test('a retired machine is not suggested for a call', () => {
  expect(suggestMachines([buildMachine({ status: 'retired' })], 'u-104')).toEqual([]);
});
