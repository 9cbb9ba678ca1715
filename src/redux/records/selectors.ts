import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { User } from '../../api/schema';
import { applyOperations } from '../../domain/applyOperation';
import { sortByText } from '../../domain/ordering';
import { EMPTY_RECORDS, listItems, type Collection } from '../../domain/records';
import { selectOperations } from '../outbox/selectors';
import type { RootState } from '../rootReducer';
import { selectView } from './view';

export function selectCurrentUser(state: RootState): User {
  return state.records.users[state.user.id] ?? state.user;
}

const selectMachineEdits = createSelector(
  [selectOperations],
  operations => operations.filter(({ op }) => op === 'createMachine' || op === 'updateMachine'),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

// Sorting thousands of machines takes longer than a frame, so other edits reuse the order.
const selectMachineOrder = createSelector(
  [
    (state: RootState) => state.records.machines,
    selectMachineEdits,
    (state: RootState) => state.user,
  ],
  (serverMachines, edits, user) => {
    const { machines } = applyOperations(
      { ...EMPTY_RECORDS, machines: serverMachines },
      edits,
      user,
    );
    return sortByText(listItems(machines), machine => machine.unitNumber);
  },
);

export const selectMachines = createSelector(
  [selectMachineOrder, (state: RootState) => selectView(state).machines],
  (sortedMachines, machines) => sortedMachines.map(machine => machines[machine.id] ?? machine),
);

export const selectTechnicians = createSelector(
  [(state: RootState) => state.records.users],
  users =>
    sortByText(
      listItems(users).filter(user => user.active && user.role === 'technician'),
      user => user.name,
    ),
);

export const selectCustomers = createSelector(
  [(state: RootState) => state.records.customers],
  customers => listUnarchivedByName(customers),
);

export const selectCatalogParts = createSelector(
  [(state: RootState) => state.records.catalogParts],
  parts => listUnarchivedByName(parts),
);

export const selectTemplates = createSelector(
  [(state: RootState) => selectView(state).templates],
  templates => listUnarchivedByName(templates),
);

export const selectSchedules = createSelector(
  [
    (state: RootState) => selectView(state).schedules,
    (_: RootState, machineId?: string) => machineId,
  ],
  (schedules, machineId) =>
    listItems(schedules).filter(
      schedule => !schedule.isArchived && (!machineId || schedule.machineId === machineId),
    ),
);

function listUnarchivedByName<Item extends { name: string; isArchived: boolean }>(
  collection: Collection<Item>,
): Item[] {
  return sortByText(
    listItems(collection).filter(item => !item.isArchived),
    item => item.name,
  );
}
