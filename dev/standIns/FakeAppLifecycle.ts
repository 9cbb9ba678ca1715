import type { AppLifecycle } from '../../src/services/AppLifecycle';
import { ListenerSet } from '../../src/services/ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  private isInForeground = true;
  private readonly listeners = new ListenerSet<boolean>();

  isForeground(): boolean {
    return this.isInForeground;
  }

  addListener(listener: (isForeground: boolean) => void): () => void {
    return this.listeners.addListener(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.listeners.notifyListeners(isForeground);
  }
}
