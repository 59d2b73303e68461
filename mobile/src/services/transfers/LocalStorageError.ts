/** Writing to the app's directory failed, usually because the phone is full. */
export class LocalStorageError extends Error {
  override name = 'LocalStorageError';
}

export function throwLocalStorageError(cause: unknown): never {
  throw new LocalStorageError('The file could not be written', { cause });
}
