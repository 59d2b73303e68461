import type { Call, CallSync } from '@tern/protocol';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import { calls } from '../../database/schema/calls';
import { memberships } from '../../database/schema/conversations';
import type { Caller, ServiceContext } from '../context';
import { leaveCall } from './leaveCall';
import { selectCalls, serializeCallForUser } from './storedCalls';

/** Returns the live calls that the user may see, and takes a restarted app out of the call that it no longer has. */
export async function syncCalls(context: ServiceContext, caller: Caller, { joinedCallId }: CallSync): Promise<Call[]> {
  const { database } = context;
  const conversationIds = database
    .select({ id: memberships.conversationId })
    .from(memberships)
    .where(and(eq(memberships.userId, caller.userId), isNull(memberships.historyEndSeq)));
  const isLiveCallOfUser = and(isNull(calls.endedAt), inArray(calls.conversationId, conversationIds));

  let liveCalls = await selectCalls(database, isLiveCallOfUser);
  const abandonedCall = liveCalls.find(
    ({ id, participants }) =>
      id !== joinedCallId &&
      participants.some(({ status, deviceId }) => status === 'joined' && deviceId === caller.deviceId),
  );
  if (abandonedCall) {
    await leaveCall(context, caller, { callId: abandonedCall.id, hasFailed: true });
    liveCalls = await selectCalls(database, isLiveCallOfUser);
  }
  return liveCalls.flatMap((call) => serializeCallForUser(call, caller.userId) ?? []);
}
