/** The phone could not store a value, most often because its disk is full. */
export class StorageError extends Error {
  constructor(storageKey: string | null, cause: unknown) {
    super(`Could not update storage key "${storageKey}"`, { cause });
  }
}
