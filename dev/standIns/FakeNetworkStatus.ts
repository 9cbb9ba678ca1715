import { ListenerSet } from '../../src/services/ListenerSet';
import type { NetworkStatus } from '../../src/services/NetworkStatus';

/** Reports connectivity only. Like NetInfo, it does not block requests. */
export class FakeNetworkStatus implements NetworkStatus {
  private isConnected = true;
  private readonly listeners = new ListenerSet<boolean>();

  addListener(listener: (isConnected: boolean) => void): () => void {
    listener(this.isConnected);
    return this.listeners.addListener(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.notifyListeners(isConnected);
  }
}
