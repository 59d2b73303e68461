import { randomUUID } from 'node:crypto';

import { ApiError, type CallStart, type JoinedCall } from '@tern/protocol';
import { and, eq, isNull } from 'drizzle-orm';
import { differenceBy, sortBy } from 'es-toolkit';

import type { Database } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { callParticipants, calls, type NewParticipant } from '../../database/schema/calls';
import type { Caller, ServiceContext } from '../context';
import { getIceConfiguration } from './getIceConfiguration';
import { addParticipant, buildJoinedParticipant, createAlreadyInCallError } from './joinCall';
import { listCallees, type Callee } from './listCallees';
import { publishCallChange } from './publishCallChange';
import { settleCall, type CallChange } from './settleCall';
import { selectCalls, serializeCall } from './storedCalls';
import type { Delivery } from '../../adapters/eventPublisher';
import { assertCanSend } from '../conversations/conversationAccess';
import { lockConversation } from '../conversations/lockConversation';
import { insertMessage } from '../messages/insertMessages';
import { publishDeliveries } from '../messages/publishDeliveries';

/** The unique index on live participants refuses a user who is in another call. Such a callee is stored as busy. */
async function insertParticipants(transaction: Database, caller: NewParticipant, callees: Callee[]): Promise<void> {
  const ringingCallees = callees.map((callee): NewParticipant => ({
    ...callee,
    callId: caller.callId,
    status: 'ringing',
  }));
  const insertedParticipants = await transaction
    .insert(callParticipants)
    // Insert in id order to avoid deadlocks between calls that share users.
    .values(sortBy([caller, ...ringingCallees], ['userId']))
    .onConflictDoNothing()
    .returning({ userId: callParticipants.userId });
  if (!insertedParticipants.some(({ userId }) => userId === caller.userId)) {
    throw createAlreadyInCallError(caller.userId);
  }

  const busyCallees = differenceBy(ringingCallees, insertedParticipants, ({ userId }) => userId);
  if (busyCallees.length > 0) {
    await transaction
      .insert(callParticipants)
      .values(busyCallees.map((callee) => ({ ...callee, status: 'busy' as const })));
  }
}

async function createOrJoinCall(
  transaction: Database,
  caller: Caller,
  { conversationId, media, calleeIds }: CallStart,
  now: Date,
): Promise<{ change: CallChange; delivery?: Delivery }> {
  const { userId } = caller;
  const access = await lockConversation(transaction, { conversationId, userId });
  assertCanSend(access);
  const callees = await listCallees(transaction, access, calleeIds);

  const [liveCall] = await selectCalls(
    transaction,
    and(eq(calls.conversationId, conversationId), isNull(calls.endedAt)),
  );
  if (liveCall) {
    await addParticipant(transaction, liveCall, buildJoinedParticipant(liveCall, caller, media));
    return { change: await settleCall(transaction, { callId: liveCall.id, previousCall: liveCall, now }) };
  }
  if (callees.length === 0) {
    throw new ApiError('invalid_request', `calleeIds has no other member of conversationId ${conversationId}`);
  }

  const details = { call: { media } };
  const delivery = await insertMessage(
    transaction,
    { id: randomUUID(), conversationId, senderId: userId, kind: 'call', details },
    now,
  );
  const messageSeq = requireRow(delivery.messages).seq;
  const isGroup = access.conversation.type === 'group';
  const call = requireRow(
    await transaction
      .insert(calls)
      .values({ conversationId, messageSeq, isGroup, callerId: userId, media, createdAt: now })
      .returning(),
  );
  await insertParticipants(transaction, buildJoinedParticipant(call, caller, media), callees);
  return { change: await settleCall(transaction, { callId: call.id, now }), delivery };
}

/** Joins the conversation's live call if it has one, which connects two people who call each other at once. */
export async function startCall(context: ServiceContext, caller: Caller, request: CallStart): Promise<JoinedCall> {
  await context.rateLimiter.consumePoints('callStarts', caller.userId);
  const { change, delivery } = await context.database.transaction((transaction) =>
    createOrJoinCall(transaction, caller, request, context.clock.now()),
  );

  if (delivery) {
    publishDeliveries(context, [delivery]);
  }
  publishCallChange(context, change);
  return { call: serializeCall(change.call), iceConfiguration: getIceConfiguration(context, caller.userId) };
}
