import { ApiError, CALL_MAX_PARTICIPANTS, type CallJoin, type CallMedia, type JoinedCall } from '@tern/protocol';

import type { Database } from '../../database/connectDatabase';
import { callParticipants, type CallRow, type NewParticipant } from '../../database/schema/calls';
import { memberships } from '../../database/schema/conversations';
import type { Caller, ServiceContext } from '../context';
import { changeCall } from './changeCall';
import { getIceConfiguration } from './getIceConfiguration';
import { countParticipants, findParticipant, matchParticipant, serializeCall, type StoredCall } from './storedCalls';
import { assertCanSend, matchMembership, requireConversationAccess } from '../conversations/conversationAccess';

export function createAlreadyInCallError(userId: string): ApiError {
  return new ApiError('already_in_call', `userId ${userId} is already in a call`);
}

export function buildJoinedParticipant(call: CallRow, { userId, deviceId }: Caller, media: CallMedia): NewParticipant {
  const isCameraOn = call.media === 'video' && media === 'video';
  return { callId: call.id, userId, deviceId, status: 'joined', peerId: call.version + 1, isCameraOn };
}

/** The transaction must hold `lockConversation`, and the user must be able to send to the conversation. */
export async function addParticipant(
  transaction: Database,
  call: StoredCall,
  participant: NewParticipant,
): Promise<void> {
  const { userId } = participant;
  if (call.endedAt) {
    throw new ApiError('call_ended', `callId ${call.id} has status ${call.status}`);
  }
  if (findParticipant(call, userId)?.status === 'joined') {
    throw createAlreadyInCallError(userId);
  }
  if (countParticipants(call, 'joined') >= CALL_MAX_PARTICIPANTS) {
    throw new ApiError('call_full', `callId ${call.id} has the maximum of ${CALL_MAX_PARTICIPANTS} participants`);
  }

  await transaction.delete(callParticipants).where(matchParticipant(call.id, userId));
  // The only possible conflict is the user's live row in another call.
  const { rowCount } = await transaction.insert(callParticipants).values(participant).onConflictDoNothing();
  if (rowCount === 0) {
    throw createAlreadyInCallError(userId);
  }
}

/** Answers a call, or joins a group's call without having been rung. The first of a user's devices wins. */
export async function joinCall(
  context: ServiceContext,
  caller: Caller,
  { callId, media }: CallJoin,
): Promise<JoinedCall> {
  const { userId } = caller;
  const joinedCall = await changeCall(context, callId, async (transaction, call) => {
    const key = { conversationId: call.conversationId, userId };
    // The error of `requireConversationAccess` would reveal the call's conversationId to a non-member.
    if ((await transaction.$count(memberships, matchMembership(key))) === 0) {
      return false;
    }
    assertCanSend(await requireConversationAccess(transaction, key));
    await addParticipant(transaction, call, buildJoinedParticipant(call, caller, media));
    return true;
  });
  if (!joinedCall) {
    throw new ApiError('not_found', `callId ${callId} does not exist`);
  }
  return { call: serializeCall(joinedCall), iceConfiguration: getIceConfiguration(context, userId) };
}
