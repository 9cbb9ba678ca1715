import { useEffect } from 'react';
import type { NotificationTarget } from '../services/LocalNotifications';
import type { PermissionStatus } from '../services/PermissionStatus';
import { isServiceAvailable, pauseService, resumeService } from '../sync/backgroundService';
import { useAppSelector, useServices, useSession } from './context';

interface BackgroundServiceControls {
  isAvailable: boolean;
  /** Device time in Unix milliseconds. */
  pausedUntil: number | null;
  pauseService(): Promise<void>;
  resumeService(): Promise<void>;
}

/** Returns null until the user has answered the prompt. */
export function useNotificationPermission(): PermissionStatus | null {
  return useAppSelector(state => state.status.notificationPermission);
}

/** Also reports the press that started the app. */
export function useNotificationPress(onPress: (target: NotificationTarget) => void): void {
  const { localNotifications } = useServices();
  useEffect(() => localNotifications.addPressListener(onPress), [localNotifications, onPress]);
}

export function useBackgroundService(): BackgroundServiceControls {
  const session = useSession();
  const { backgroundService } = session.services;
  return {
    isAvailable: useAppSelector(state => isServiceAvailable(backgroundService, state)),
    pausedUntil: useAppSelector(state => state.device.servicePausedUntil),
    pauseService: () => pauseService(session),
    resumeService: () => resumeService(session),
  };
}
