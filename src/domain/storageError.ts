/** A write to the device's storage failed, so the user's change is not saved. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(`storage write failed: ${String(cause)}`);
  }
}
