import { ApiError, isWithinRecallWindow, RECALL_WINDOW_MS, type Message, type MessageReference } from '@tern/protocol';

import type { Database } from '../../database/connectDatabase';
import type { Caller, ServiceContext } from '../context';
import { findVisibleMessage } from './selectMessages';
import { updateMessage, type MessageUpdate } from './updateMessage';
import type { ConversationAccess } from '../conversations/conversationAccess';
import { lockConversation } from '../conversations/lockConversation';

/** Throws to refuse the change, and returns null to leave the message as it is. */
type PrepareUpdate = (
  transaction: Database,
  message: Message,
  access: ConversationAccess,
) => Promise<MessageUpdate | null>;

interface CommittedChange {
  previousMessage: Message;
  viewerIds: string[];
}

/** Changes a message that the caller may see, under its conversation's lock, and publishes the result. */
export async function changeMessage(
  context: ServiceContext,
  { userId, deviceId }: Caller,
  { conversationId, seq }: MessageReference,
  prepareUpdate: PrepareUpdate,
): Promise<CommittedChange | null> {
  await context.rateLimiter.consumePoints('sends', deviceId);
  const change = await context.database.transaction(async (transaction) => {
    const access = await lockConversation(transaction, { conversationId, userId });
    const previousMessage = await findVisibleMessage(transaction, { conversationId, userId }, seq);
    if (!previousMessage) {
      throw new ApiError('not_found', `seq ${seq} does not exist in conversationId ${conversationId}`);
    }
    const update = await prepareUpdate(transaction, previousMessage, access);
    return update && { previousMessage, ...(await updateMessage(transaction, previousMessage, update)) };
  });

  if (change) {
    context.events.publishToUsers(change.viewerIds, 'messages:changed', [change.message]);
  }
  return change;
}

export function createNotChangeableError({ id, kind }: Message): ApiError {
  return new ApiError(
    'message_not_changeable',
    `Message id ${id} of kind ${kind} does not allow this change by the caller`,
  );
}

export function assertWithinRecallWindow(message: Message, now: Date): void {
  if (!isWithinRecallWindow(message, now.getTime())) {
    throw new ApiError('recall_window_expired', `Message id ${message.id} is older than ${RECALL_WINDOW_MS} ms`);
  }
}
