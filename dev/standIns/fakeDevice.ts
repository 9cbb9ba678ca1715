import { FakePushGateway } from '../FakePushGateway';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBackgroundService } from './FakeBackgroundService';
import { FakeCamera } from './FakeCamera';
import { FakeClock } from './FakeClock';
import { FakeLocalNotifications } from './FakeLocalNotifications';
import { FakeNetworkStatus } from './FakeNetworkStatus';
import { FakePhotoFiles } from './FakePhotoFiles';
import { FakeStorage } from './FakeStorage';
import { FakeTokenStore } from './FakeTokenStore';
import { createMemoryStorage, type BackingStorage } from './memoryStorage';

/** Every service except the two components, so that plain Node can load it. */
export interface FakeDevice {
  appLifecycle: FakeAppLifecycle;
  backgroundService: FakeBackgroundService;
  camera: FakeCamera;
  clock: FakeClock;
  localNotifications: FakeLocalNotifications;
  networkStatus: FakeNetworkStatus;
  openSystemSettings(): Promise<void>;
  photoFiles: FakePhotoFiles;
  pushGateway: FakePushGateway;
  storage: FakeStorage;
  tokenStore: FakeTokenStore;
}

export function createFakeDevice(
  createBackingStorage: (name: string) => BackingStorage = createMemoryStorage,
): FakeDevice {
  const clock = new FakeClock();
  const localNotifications = new FakeLocalNotifications(clock);
  return {
    appLifecycle: new FakeAppLifecycle(),
    backgroundService: new FakeBackgroundService(),
    camera: new FakeCamera(),
    clock,
    localNotifications,
    networkStatus: new FakeNetworkStatus(),
    openSystemSettings: async () => {},
    photoFiles: new FakePhotoFiles(createBackingStorage('photos')),
    pushGateway: new FakePushGateway(localNotifications),
    storage: new FakeStorage(createBackingStorage('state')),
    tokenStore: new FakeTokenStore(createBackingStorage('keychain')),
  };
}
