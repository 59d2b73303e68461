/** Writing a file or the database failed, usually because the phone is full. */
export class LocalStorageError extends Error {
  override name = 'LocalStorageError';
}

export function throwLocalStorageError(cause: unknown): never {
  throw new LocalStorageError('Writing to local storage failed', { cause });
}
