import { planNotifications } from '../domain/reminders';
import { notificationHandled, notificationUnscheduled } from '../redux/notifications/slice';
import { selectAssignedJobs, selectRunningTimer } from '../redux/records/jobSelectors';
import { createRetryLoop } from './retryLoop';
import { getServerTime, type SessionContext } from './session';
import { watchState } from './watchState';

const MAX_SCHEDULED_COUNT = 50;

/** Keeps reminders scheduled on the device, so that they appear without a network. Returns the stop function. */
export function manageLocalReminders(context: SessionContext): () => void {
  const requestReconciliation = createRetryLoop(() => reconcileReminders(context), context.signal);
  requestReconciliation();
  return watchState(
    context.store,
    state => [selectAssignedJobs(state), state.sync.lastPull],
    requestReconciliation,
  );
}

async function reconcileReminders(context: SessionContext): Promise<void> {
  const { store, signal } = context;
  const { localNotifications } = context.services;
  const scheduledIds = await localNotifications.listScheduledIds();
  const state = store.getState();
  const plan = planNotifications(
    selectAssignedJobs(state),
    selectRunningTimer(state),
    getServerTime(context),
  ).slice(0, MAX_SCHEDULED_COUNT);

  for (const id of scheduledIds) {
    if (!plan.some(({ notification }) => notification.id === id)) {
      await localNotifications.cancelNotification(id);
      store.dispatch(notificationUnscheduled(id));
    }
  }
  for (const { notification, dueTime } of plan) {
    if (!signal.aborted && !state.notifications.handledIds.includes(notification.id)) {
      const deviceTime = dueTime - state.device.clockOffsetMs;
      await localNotifications.scheduleNotification(notification, deviceTime);
      store.dispatch(notificationHandled(notification.id));
    }
  }
}
