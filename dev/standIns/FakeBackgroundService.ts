import type { BackgroundService } from '../../src/services/BackgroundService';

export class FakeBackgroundService implements BackgroundService {
  isSupported = true;
  isRunning = false;

  async startService(): Promise<void> {
    this.isRunning = true;
  }

  async stopService(): Promise<void> {
    this.isRunning = false;
  }
}
