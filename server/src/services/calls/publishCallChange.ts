import { partition, union } from 'es-toolkit';

import type { ServiceContext } from '../context';
import { pushCallStatus } from './pushCallStatus';
import type { CallChange } from './settleCall';
import { findParticipant, serializeCall, serializeCallForUser, type StoredCall } from './storedCalls';
import { requireConversationAccess } from '../conversations/conversationAccess';
import { markConversationRead } from '../conversations/markConversationRead';

function publishCall({ events }: ServiceContext, call: StoredCall, recipientIds: string[]): void {
  const [silencedIds, otherIds] = partition(
    recipientIds,
    (userId) => findParticipant(call, userId)?.isSilenced === true,
  );
  events.publishToUsers(otherIds, 'call:changed', serializeCall(call));
  for (const userId of silencedIds) {
    const visibleCall = serializeCallForUser(call, userId);
    if (visibleCall) {
      events.publishToUsers([userId], 'call:changed', visibleCall);
    }
  }
}

/** A call that a user answered or declined is not unread, unless earlier messages are. */
async function markCallMessageRead(context: ServiceContext, call: StoredCall, userId: string): Promise<void> {
  const { conversationId, messageSeq } = call;
  const { membership } = await requireConversationAccess(context.database, { conversationId, userId });
  if (membership.lastReadSeq === messageSeq - 1) {
    await markConversationRead(context, userId, { conversationId, seq: messageSeq });
  }
}

/** Call it after the commit. */
export function publishCallChange(context: ServiceContext, change: CallChange): void {
  const { previousCall, call, memberIds, completedMessage } = change;
  const changedParticipants = call.participants.filter(
    ({ userId, status }) => status !== findParticipant(previousCall, userId)?.status,
  );
  const joinedParticipants = call.participants.filter(({ status }) => status === 'joined');
  const participantIds = union(changedParticipants, joinedParticipants).map(({ userId }) => userId);

  // Members outside the call show only who is in it, so a change of mute or camera does not concern them.
  publishCall(context, call, changedParticipants.length > 0 ? union(participantIds, memberIds) : participantIds);
  if (completedMessage) {
    context.events.publishToUsers(completedMessage.viewerIds, 'messages:changed', [completedMessage.message]);
  }

  for (const participant of changedParticipants.filter(({ isSilenced }) => !isSilenced)) {
    const { userId, status } = participant;
    const wasRinging = findParticipant(previousCall, userId)?.status === 'ringing';
    if (wasRinging || status === 'ringing' || status === 'busy') {
      pushCallStatus(context, call, participant);
    }
    if (wasRinging && (status === 'joined' || status === 'declined')) {
      context.backgroundTasks.start(markCallMessageRead(context, call, userId));
    }
  }
}
