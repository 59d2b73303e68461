import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  phone_not_supported: 400,
  file_empty: 400,
  image_invalid: 400,
  session_invalid: 401,
  wrong_credentials: 401,
  wrong_code: 401,
  code_expired: 401,
  wrong_password: 401,
  wrong_address: 401,
  not_friends: 403,
  conversation_read_only: 403,
  not_group_owner: 403,
  not_found: 404,
  account_not_found: 404,
  device_not_found: 404,
  device_link_expired: 404,
  transfer_changed: 409,
  address_taken: 409,
  already_friends: 409,
  user_blocked: 409,
  category_name_taken: 409,
  category_limit_reached: 409,
  request_not_pending: 409,
  message_id_conflict: 409,
  message_not_changeable: 409,
  recall_window_expired: 409,
  group_full: 409,
  callee_blocked: 409,
  already_in_call: 409,
  call_ended: 409,
  call_full: 409,
  upload_offset_conflict: 409,
  payload_too_large: 413,
  file_too_large: 413,
  image_too_large: 413,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal_error: 500,
  code_delivery_failed: 503,
  server_busy: 503,
  storage_unavailable: 503,
  translation_failed: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorBodySchema = z.object({
  code: z.custom<ErrorCode>((value) => typeof value === 'string' && Object.hasOwn(HTTP_STATUS_BY_ERROR_CODE, value)),
  message: z.string(),
  retryAfterSeconds: z.number().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal by the server. `message` is for developers; the app shows a text chosen by `code`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request can succeed later without any change. */
export function isRetryableErrorCode(code: ErrorCode): boolean {
  return code === 'rate_limited' || HTTP_STATUS_BY_ERROR_CODE[code] >= 500;
}
