import type { CallRecord } from '@tern/protocol';
import { and, eq, inArray, sql } from 'drizzle-orm';

import { getCallTransition } from './getCallTransition';
import { countParticipants, getStoredCall, type StoredCall } from './storedCalls';
import type { Database } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { callParticipants, calls } from '../../database/schema/calls';
import { messages } from '../../database/schema/messages';
import { listMemberIds } from '../conversations/listMemberIds';
import type { StoredMessage } from '../messages/findStoredMessage';
import { updateMessage } from '../messages/updateMessage';

export interface CallChange {
  /** Undefined for a new call. */
  previousCall: StoredCall | undefined;
  call: StoredCall;
  /** A group's members. Empty for a direct call, where both members are participants. */
  memberIds: string[];
  /** The call's message, if this change ended the call. */
  completedMessage?: StoredMessage;
}

async function completeCallMessage(transaction: Database, call: StoredCall): Promise<StoredMessage> {
  const { conversationId, media, outcome, startedAt, endedAt } = call;
  const durationSeconds =
    startedAt && endedAt && Math.max(0, Math.floor((endedAt.getTime() - startedAt.getTime()) / 1000));
  const record: CallRecord = { media, outcome: outcome ?? undefined, durationSeconds: durationSeconds ?? undefined };

  const message = requireRow(
    await transaction
      .select()
      .from(messages)
      .where(and(eq(messages.conversationId, conversationId), eq(messages.seq, call.messageSeq))),
  );
  return updateMessage(transaction, message, { details: { call: record } });
}

/** Moves the call to the status that its changed participants imply. The transaction must hold `lockConversation`. */
export async function settleCall(
  transaction: Database,
  { callId, previousCall, now }: { callId: string; previousCall?: StoredCall; now: Date },
): Promise<CallChange> {
  const changedCall = await getStoredCall(transaction, callId);
  const hasFailure =
    countParticipants(changedCall, 'failed') > countParticipants(previousCall ?? changedCall, 'failed');
  const columns = { ...getCallTransition(changedCall, hasFailure, now), version: changedCall.version + 1 };
  await transaction.update(calls).set(columns).where(eq(calls.id, callId));

  const call = { ...changedCall, ...columns };
  const memberIds = call.isGroup ? await listMemberIds(transaction, call.conversationId) : [];
  if (!call.endedAt) {
    return { previousCall, call, memberIds };
  }

  await transaction
    .update(callParticipants)
    .set({ status: sql`case ${callParticipants.status} when 'ringing' then 'missed' else 'left' end` })
    .where(and(eq(callParticipants.callId, callId), inArray(callParticipants.status, ['ringing', 'joined'])));
  const completedMessage = await completeCallMessage(transaction, call);
  return { previousCall, call: await getStoredCall(transaction, callId), memberIds, completedMessage };
}
