import type { AppLifecycle } from './AppLifecycle';
import type { BackgroundService } from './BackgroundService';
import type { BarcodeScanner } from './BarcodeScanner';
import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { DatePicker } from './DatePicker';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocalNotifications } from './LocalNotifications';
import type { NetworkStatus } from './NetworkStatus';
import type { PhotoFiles } from './PhotoFiles';
import type { PushGateway } from './PushGateway';
import type { TokenStore } from './TokenStore';

/** The device capabilities that an entry point passes to the app. */
export interface Services {
  appLifecycle: AppLifecycle;
  backgroundService: BackgroundService;
  BarcodeScanner: BarcodeScanner;
  camera: Camera;
  clock: Clock;
  DatePicker: DatePicker;
  localNotifications: LocalNotifications;
  networkStatus: NetworkStatus;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  photoFiles: PhotoFiles;
  pushGateway: PushGateway;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
}

/** The services that the code below the screens uses. */
export type DeviceServices = Omit<Services, 'BarcodeScanner' | 'DatePicker' | 'openSystemSettings'>;
