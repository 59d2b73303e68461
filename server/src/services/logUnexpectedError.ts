import { DrizzleQueryError } from 'drizzle-orm';
import type { Logger } from 'pino';

/** Logs only the stack of the cause, because a query error's own message and fields contain users' text. */
export function logUnexpectedError(logger: Logger, error: unknown, description: string): void {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  logger.error({ stack: cause instanceof Error ? cause.stack : String(cause) }, description);
}
