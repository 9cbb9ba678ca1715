export interface AppLifecycle {
  isForeground(): boolean;
  /** Returns the unsubscribe function. */
  addListener(listener: (isForeground: boolean) => void): () => void;
}
