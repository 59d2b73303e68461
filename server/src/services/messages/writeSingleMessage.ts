import { ApiError, type SendAck } from '@tern/protocol';

import { requireRow } from '../../database/requireRow';
import type { BaseContext } from '../context';
import { findStoredMessage, type StoredMessage } from './findStoredMessage';
import { insertMessage, type NewMessage } from './insertMessages';
import { publishDeliveries } from './publishDeliveries';
import { assertCanSend } from '../conversations/conversationAccess';
import { lockConversation } from '../conversations/lockConversation';

/** Decides a message that its batch left out: stores it, acknowledges it as a duplicate, or throws the reason. */
export async function writeSingleMessage(context: BaseContext, newMessage: NewMessage): Promise<SendAck> {
  const { id, conversationId, senderId } = newMessage;
  const outcome = await context.database.transaction(async (transaction) => {
    const access = await lockConversation(transaction, { conversationId, userId: senderId });
    const duplicate = await findStoredMessage(transaction, id);
    if (duplicate) {
      return { duplicate };
    }
    assertCanSend(access);
    return { delivery: await insertMessage(transaction, newMessage, context.clock.now()) };
  });

  if (outcome.duplicate) {
    return acknowledgeDuplicate(context, newMessage, outcome.duplicate);
  }
  publishDeliveries(context, [outcome.delivery]);
  return { id, message: requireRow(outcome.delivery.messages) };
}

function acknowledgeDuplicate(
  context: BaseContext,
  { id, conversationId, senderId }: NewMessage,
  { message, viewerIds }: StoredMessage,
): SendAck {
  if (message.senderId !== senderId || message.conversationId !== conversationId) {
    throw new ApiError('message_id_conflict', `id ${id} belongs to another sender or conversation`);
  }
  // The process that stored the message may have died before publishing it.
  context.events.publishToUsers(viewerIds, 'messages:changed', [message]);
  return { id, message: viewerIds.includes(senderId) ? message : null };
}
