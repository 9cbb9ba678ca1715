import { configureStore, type Store, type UnknownAction } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  persistStore,
  type PersistedState,
  type Storage,
} from 'redux-persist';
import type { User } from '../api/schema';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { migrations, STATE_VERSION } from './migrations';
import { createRootReducer, TRANSIENT_SLICES, type RootState } from './rootReducer';
import { StateStorage } from './StateStorage';
import { createTaskQueue } from './taskQueue';

const WRITE_THROTTLE_MS = 100;

/** A dispatched action is stored shortly afterwards. A user's edit goes through `commitAction`. */
export interface AppStore extends Store<RootState> {
  /**
   * Stores the state that an action produces and only then dispatches it, so nothing is shown or sent
   * that a restart would lose. `createAction` runs after every earlier commit.
   */
  commitAction(createAction: (state: RootState) => UnknownAction): Promise<void>;
  /** Waits for the queued writes and refuses later ones. */
  closeStore(): Promise<void>;
}

/** Loads the user's stored state. Rejects, having written nothing, when it cannot be read or migrated. */
export async function createAppStore(storage: KeyValueStorage, user: User): Promise<AppStore> {
  const stateStorage = new StateStorage(storage, user.id);
  // redux-persist overwrites storage after its own read or migration fails, so both happen first.
  const storedState = (await stateStorage.readState()) as PersistedState;
  const migratedState = await createMigrate(migrations)(storedState, STATE_VERSION);

  const enqueueWrite = createTaskQueue();
  let isClosed = false;

  async function writeState(state: RootState): Promise<void> {
    if (isClosed) {
      throw new Error(`store of user ${user.id} is closed`);
    }
    const slices = Object.entries(state).filter(([name]) => !TRANSIENT_SLICES.includes(name));
    await stateStorage.writeState(Object.fromEntries(slices));
  }

  // The state is read when the write starts, because a queued snapshot would undo a later commit.
  // After a failure, the next write includes the same fields.
  const engine: Pick<Storage, 'setItem'> = {
    setItem: () => enqueueWrite(() => writeState(store.getState())).catch(() => {}),
  };

  const rootReducer = createRootReducer(user);
  const store = configureStore({
    reducer: persistReducer(
      {
        key: user.id,
        version: STATE_VERSION,
        storage: engine as Storage,
        getStoredState: async () => migratedState,
        blacklist: TRANSIENT_SLICES,
        serialize: false,
        throttle: WRITE_THROTTLE_MS,
        timeout: 0,
      },
      rootReducer,
    ),
    // These checks walk every cached record on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  await new Promise<void>(resolve => persistStore(store, null, resolve));

  return {
    ...store,
    commitAction: createAction =>
      enqueueWrite(async () => {
        const { _persist, ...state } = store.getState();
        const action = createAction(state);
        const nextState = { ...rootReducer(state, action), _persist };
        await writeState(nextState);
        store.dispatch(action);
      }),
    closeStore: () =>
      enqueueWrite(async () => {
        isClosed = true;
      }),
  };
}
