import { ApiError, HTTP_STATUS_BY_ERROR_CODE, PAYLOAD_MAX_BYTES, type ErrorBody } from '@tern/protocol';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { logUnexpectedError } from '../services/logUnexpectedError';

/** How Express and its body parser report a malformed request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

/** Maps any thrown value to what a REST response or socket acknowledgement may reveal. */
export function toErrorBody(error: unknown, logger: Logger): ErrorBody {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message, retryAfterSeconds: error.retryAfterSeconds };
  }
  if (error instanceof z.ZodError) {
    const reasons = error.issues.slice(0, 5).map((issue) => `${issue.path.join('.') || 'payload'}: ${issue.message}`);
    return { code: 'invalid_request', message: reasons.join('; ') };
  }

  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.status === HTTP_STATUS_BY_ERROR_CODE.payload_too_large) {
    return { code: 'payload_too_large', message: `The body must have at most ${PAYLOAD_MAX_BYTES} bytes` };
  }
  if (clientError) {
    return { code: 'invalid_request', message: clientError.message };
  }

  logUnexpectedError(logger, error, 'Request failed');
  return { code: 'internal_error', message: 'The server could not complete the request' };
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    if (response.headersSent || response.destroyed) {
      response.destroy();
      return;
    }
    const body = toErrorBody(error, logger);
    if (body.retryAfterSeconds) {
      response.set('Retry-After', String(body.retryAfterSeconds));
    }
    response.status(HTTP_STATUS_BY_ERROR_CODE[body.code]).json(body);
  };
}
