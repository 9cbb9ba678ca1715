/** Connectivity events trigger sync and never gate it. */
export interface NetworkStatus {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  addListener(listener: (isConnected: boolean) => void): () => void;
}
