import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';
import type { User } from '../api/schema';
import { deviceReducer } from './device/slice';
import { draftsReducer } from './drafts/slice';
import { historyReducer } from './history/slice';
import { noticesReducer } from './notices/slice';
import { notificationsReducer } from './notifications/slice';
import { outboxReducer } from './outbox/slice';
import { photosReducer } from './photos/slice';
import { recordsReducer } from './records/slice';
import { reportsReducer } from './reports/slice';
import { statusReducer } from './status/slice';
import { syncReducer } from './sync/slice';

const reducers = {
  device: deviceReducer,
  drafts: draftsReducer,
  history: historyReducer,
  notices: noticesReducer,
  notifications: notificationsReducer,
  outbox: outboxReducer,
  photos: photosReducer,
  records: recordsReducer,
  reports: reportsReducer,
  status: statusReducer,
  sync: syncReducer,
};

/** A store belongs to one user. `user` is their record as of the last token response. */
export type RootState = StateFromReducersMapObject<typeof reducers> & { user: User };

export const TRANSIENT_SLICES: string[] = ['status', 'user'] satisfies (keyof RootState)[];

export function createRootReducer(user: User): Reducer<RootState> {
  return combineReducers({ ...reducers, user: () => user });
}
