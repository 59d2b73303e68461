import { DEFAULT_RATE_LIMITS } from '@tern/server/config';

/** The required variables that do not matter outside production. The fakes replace SMTP. */
export const BASE_ENVIRONMENT = {
  SECRET_KEY: 'development-only-secret-key-000000',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Tern <no-reply@tern.example>',
};

/** A RATE_LIMITS value that keeps every limiter running, with a limit that is never reached. */
export const RAISED_RATE_LIMITS = Object.keys(DEFAULT_RATE_LIMITS)
  .map((name) => `${name}=100000000/10`)
  .join(' ');
