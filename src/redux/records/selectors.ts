import { createSelector } from '@reduxjs/toolkit';
import type { User } from '../../api/schema';
import { sortByText } from '../../domain/ordering';
import { listItems, type Collection } from '../../domain/records';
import type { RootState } from '../rootReducer';
import { selectView } from './view';

export function selectCurrentUser(state: RootState): User {
  return state.records.users[state.user.id] ?? state.user;
}

export const selectMachines = createSelector(
  [(state: RootState) => selectView(state).machines],
  machines => sortByText(listItems(machines), machine => machine.unitNumber),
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
