import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import type { Services } from '../Services';
import { WebSocketPushGateway } from '../WebSocketPushGateway';
import { appLifecycle } from './appLifecycle';
import { createBackgroundService } from './backgroundService';
import { camera } from './camera';
import { CameraBarcodeScanner } from './CameraBarcodeScanner';
import { DialogDatePicker } from './DialogDatePicker';
import { InlineDatePicker } from './InlineDatePicker';
import { createLocalNotifications, requestNotificationPermission } from './localNotifications';
import { createNetworkStatus } from './networkStatus';
import { photoFiles } from './photoFiles';
import { createTokenStore } from './tokenStore';

export function createNativeServices(apiBaseUrl: string): Services {
  return {
    appLifecycle,
    backgroundService: createBackgroundService(),
    BarcodeScanner: CameraBarcodeScanner,
    camera,
    clock: { getTime: Date.now },
    DatePicker: Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker,
    localNotifications: createLocalNotifications(),
    networkStatus: createNetworkStatus(),
    openSystemSettings: () => Linking.openSettings(),
    photoFiles,
    pushGateway: new WebSocketPushGateway({
      apiBaseUrl,
      WebSocket,
      requestPermission: requestNotificationPermission,
    }),
    storage: createAsyncStorage('state'),
    tokenStore: createTokenStore(createAsyncStorage('installation')),
  };
}
