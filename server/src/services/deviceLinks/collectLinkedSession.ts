import type { DeviceLink, DeviceLinkResult } from '@tern/protocol';
import { and, eq, isNotNull } from 'drizzle-orm';

import { devices, users } from '../../database/schema/accounts';
import { deviceLinks } from '../../database/schema/deviceLinks';
import { computeSha256 } from '../accounts/digests';
import type { ServiceContext } from '../context';
import { createLinkExpiredError, matchUnexpiredLink } from './deviceLinkStatus';
import { grantSession } from '../sessions/grantSession';

/** Signs in the device that created an approved link, and uses the link up. */
export async function collectLinkedSession(
  { database, clock }: ServiceContext,
  { code, secret }: DeviceLink,
): Promise<DeviceLinkResult> {
  const now = clock.now();
  const isOwnLink = and(matchUnexpiredLink(code, now), eq(deviceLinks.secretHash, computeSha256(secret)));
  const [link] = await database.select().from(deviceLinks).where(isOwnLink);
  if (!link) {
    throw createLinkExpiredError();
  }
  const { approvingDeviceId, device } = link;
  if (!approvingDeviceId) {
    return { grant: null };
  }

  return database.transaction(async (transaction) => {
    // An approval is void once its device is signed out. The lock orders this check with a concurrent revocation.
    const [approver] = await transaction
      .select({ user: users })
      .from(users)
      .innerJoin(devices, eq(devices.userId, users.id))
      .where(and(eq(devices.id, approvingDeviceId), isNotNull(devices.tokenHash)))
      .for('share');
    const { rowCount } = await transaction.delete(deviceLinks).where(isOwnLink);
    if (!approver || rowCount === 0) {
      throw createLinkExpiredError();
    }
    return { grant: await grantSession(transaction, { user: approver.user, device, now }) };
  });
}
