import { AppState } from 'react-native';
import type { AppLifecycle } from '../AppLifecycle';

// iOS's `inactive` state counts as background, because the app switcher can end the process from it.
export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  addListener(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
