import type { Services } from '../../src/services/Services';
import { FakeBarcodeScanner } from './FakeBarcodeScanner';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeDevice, type FakeDevice } from './fakeDevice';

export type FakeServices = FakeDevice & Pick<Services, 'BarcodeScanner' | 'DatePicker'>;

export function createFakeServices(device: FakeDevice = createFakeDevice()): FakeServices {
  return { ...device, BarcodeScanner: FakeBarcodeScanner, DatePicker: FakeDatePicker };
}
