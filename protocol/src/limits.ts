export const DISPLAY_NAME_MAX_LENGTH = 30;
export const DEVICE_NAME_MAX_LENGTH = 60;
export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 256;

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * 60_000;
export const CODE_MAX_ATTEMPTS = 5;
export const CODE_RESEND_INTERVAL_SECONDS = 60;

export const FRIEND_REQUEST_NOTE_MAX_LENGTH = 50;
export const FRIEND_REQUEST_LIFETIME_MS = 7 * 24 * 60 * 60_000;

export const MESSAGE_MAX_LENGTH = 10_000;
export const PAYLOAD_MAX_BYTES = 256 * 1024;
/** Events of one socket that have no acknowledgement yet. */
export const MAX_PENDING_EVENT_COUNT = 1000;
export const ACK_TIMEOUT_MS = 15_000;

export const INITIAL_MESSAGE_COUNT = 200;
export const HISTORY_PAGE_SIZE = 50;
export const CATCH_UP_MAX_CHANGES = 500;
