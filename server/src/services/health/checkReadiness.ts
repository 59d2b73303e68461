import { ApiError } from '@tern/protocol';
import { withTimeout } from 'es-toolkit';

import type { ServiceContext } from '../context';

const READINESS_TIMEOUT_MS = 2000;

/** Redis is not checked: without it a process still stores and serves messages. */
export async function checkReadiness({ database }: ServiceContext): Promise<void> {
  try {
    await withTimeout(() => database.$client.query('select 1'), READINESS_TIMEOUT_MS);
  } catch {
    throw new ApiError('server_busy', `PostgreSQL did not answer within ${READINESS_TIMEOUT_MS} ms`);
  }
}
