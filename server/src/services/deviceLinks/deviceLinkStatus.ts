import { ApiError } from '@tern/protocol';
import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';

import { deviceLinks } from '../../database/schema/deviceLinks';

export function matchUnexpiredLink(code: string, now: Date): SQL | undefined {
  return and(eq(deviceLinks.code, code), gt(deviceLinks.expiresAt, now));
}

export function matchPendingLink(code: string, now: Date): SQL | undefined {
  return and(matchUnexpiredLink(code, now), isNull(deviceLinks.approvingDeviceId));
}

export function createLinkExpiredError(): ApiError {
  return new ApiError('device_link_expired', 'code is unknown, has expired or was used');
}
