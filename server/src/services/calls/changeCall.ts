import { eq } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { calls } from '../../database/schema/calls';
import type { ServiceContext } from '../context';
import { publishCallChange } from './publishCallChange';
import { settleCall } from './settleCall';
import { getStoredCall, type StoredCall } from './storedCalls';
import { lockConversation } from '../conversations/lockConversation';

/** Resolves with whether it changed a participant. */
type ChangeParticipants = (transaction: Database, call: StoredCall) => Promise<boolean>;

/**
 * Runs `changeParticipants` under the lock of the call's conversation, then settles and publishes the call.
 * Resolves with the changed call, or undefined if `callId` does not exist or nothing changed.
 */
export async function changeCall(
  context: ServiceContext,
  callId: string,
  changeParticipants: ChangeParticipants,
): Promise<StoredCall | undefined> {
  const change = await context.database.transaction(async (transaction) => {
    const [membershipKey] = await transaction
      .select({ conversationId: calls.conversationId, userId: calls.callerId })
      .from(calls)
      .where(eq(calls.id, callId));
    if (!membershipKey) {
      return undefined;
    }
    await lockConversation(transaction, membershipKey);
    const previousCall = await getStoredCall(transaction, callId);
    const hasChanged = await changeParticipants(transaction, previousCall);
    return hasChanged ? settleCall(transaction, { callId, previousCall, now: context.clock.now() }) : undefined;
  });

  if (change) {
    publishCallChange(context, change);
  }
  return change?.call;
}
