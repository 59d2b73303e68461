import { ApiError } from '@tern/protocol';
import type { Logger } from 'pino';

/** Logs a failure of FileStorage, and returns the error that the caller may see. */
export function toStorageError(logger: Logger, error: unknown): ApiError {
  logger.error({ err: error }, 'File storage failed');
  return new ApiError('storage_unavailable', 'The file storage could not complete the operation');
}

export async function awaitStorage<Result>(logger: Logger, operation: Promise<Result>): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    throw toStorageError(logger, error);
  }
}
