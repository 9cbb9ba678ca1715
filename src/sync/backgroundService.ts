import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { isDispatcher } from '../domain/roles';
import { servicePauseChanged } from '../redux/device/slice';
import { selectCurrentUser } from '../redux/records/selectors';
import type { RootState } from '../redux/rootReducer';
import type { BackgroundService } from '../services/BackgroundService';
import { createRetryLoop } from './retryLoop';
import type { SessionContext } from './session';
import { watchState } from './watchState';

const RESUME_HOUR = 5;

/** The service exists to deliver assignments, so dispatchers do not run it. */
export function isServiceAvailable(service: BackgroundService, state: RootState): boolean {
  return service.isSupported && !isDispatcher(selectCurrentUser(state));
}

/** Runs Android's foreground service while it is available and not paused. Returns the stop function. */
export function manageBackgroundService({ services, store, signal }: SessionContext): () => void {
  const { appLifecycle, backgroundService, clock } = services;

  async function reconcileService(): Promise<void> {
    const state = store.getState();
    const pausedUntil = state.device.servicePausedUntil;
    if (pausedUntil !== null && pausedUntil <= clock.getTime()) {
      store.dispatch(servicePauseChanged(null));
    } else if (pausedUntil !== null || !isServiceAvailable(backgroundService, state)) {
      await backgroundService.stopService();
    } else if (appLifecycle.isForeground()) {
      // Android lets only a visible app start a foreground service.
      await backgroundService.startService();
    }
  }

  const requestReconciliation = createRetryLoop(reconcileService, signal);
  requestReconciliation();
  const removeListener = appLifecycle.addListener(requestReconciliation);
  const stopWatching = watchState(
    store,
    state => [state.device.servicePausedUntil, isServiceAvailable(backgroundService, state)],
    requestReconciliation,
  );
  return () => {
    removeListener();
    stopWatching();
  };
}

/** Stops the service until the app is next opened after the coming morning's `RESUME_HOUR`. */
export function pauseService({ services, store }: SessionContext): Promise<void> {
  const time = services.clock.getTime();
  const morning = setHours(startOfDay(time), RESUME_HOUR);
  const nextMorning = morning.getTime() > time ? morning : addDays(morning, 1);
  return store.commitAction(() => servicePauseChanged(nextMorning.getTime()));
}

export function resumeService({ store }: SessionContext): Promise<void> {
  return store.commitAction(() => servicePauseChanged(null));
}
