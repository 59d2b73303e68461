import type { PushRegistration, PushStatus } from '@tern/protocol';
import { and, eq, ne } from 'drizzle-orm';

import { pushTokens } from '../../database/schema/pushTokens';
import type { ServiceContext } from '../context';

export async function registerPushToken(
  { database, pushSender }: ServiceContext,
  deviceId: string,
  registration: PushRegistration,
): Promise<PushStatus> {
  await database.transaction(async (transaction) => {
    // A phone keeps its token across sign-ins, and must not receive the previous account's pushes.
    await transaction
      .delete(pushTokens)
      .where(and(eq(pushTokens.token, registration.token), ne(pushTokens.deviceId, deviceId)));
    await transaction
      .insert(pushTokens)
      .values({ deviceId, ...registration })
      .onConflictDoUpdate({ target: pushTokens.deviceId, set: registration });
  });
  return { isPushEnabled: pushSender !== null };
}
