import { randomUUID } from 'node:crypto';
import { buildMachine } from '../../../dev/testing/recordBuilders';
import { filterMachines, NO_MACHINE_FILTERS } from './filters';

const MACHINES = [
  buildMachine({ unitNumber: 'C-0001', serial: 'X-221', ownerCustomerId: randomUUID() }),
  buildMachine({ unitNumber: 'U-104', status: 'retired' }),
  buildMachine({ unitNumber: 'U-221', make: 'Bobcat', status: 'down' }),
];

test.each([
  ['hides retired machines by default', {}, ['C-0001', 'U-221']],
  ['finds a retired machine by search', { searchText: ' u-104 ' }, ['U-104']],
  ['puts unit number matches first', { searchText: '221' }, ['U-221', 'C-0001']],
  ['requires every word', { searchText: '221 bobcat' }, ['U-221']],
  ['filters by status', { status: 'retired' }, ['U-104']],
  ['filters by owner', { owner: 'customer' }, ['C-0001']],
])('%s', (_, filters, expected) => {
  const actual = filterMachines(MACHINES, { ...NO_MACHINE_FILTERS, ...filters });

  expect(actual.map(machine => machine.unitNumber)).toEqual(expected);
});
