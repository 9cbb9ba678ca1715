export class ListenerSet<Value, Result = void> {
  private readonly listeners = new Set<(value: Value) => Result>();

  /** Returns the unsubscribe function. */
  addListener(listener: (value: Value) => Result): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  notifyListeners(value: Value): Result[] {
    return [...this.listeners].map(listener => listener(value));
  }
}
