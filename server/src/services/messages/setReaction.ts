import { findReactionEmoji, hasUserContent, replaceReaction, type ReactionRequest } from '@tern/protocol';

import { hasBlocked } from '../blocks/hasBlocked';
import type { Caller, ServiceContext } from '../context';
import { changeMessage, createNotChangeableError } from './changeMessage';
import { assertCanSend } from '../conversations/conversationAccess';

/** Replaces the caller's reaction. It is dropped if the direct peer, or in a group the author, has blocked the caller. */
export async function setReaction(
  context: ServiceContext,
  caller: Caller,
  { emoji, ...reference }: ReactionRequest,
): Promise<void> {
  const { userId } = caller;
  await changeMessage(context, caller, reference, async (transaction, message, access) => {
    assertCanSend(access);
    if (!hasUserContent(message)) {
      throw createNotChangeableError(message);
    }
    const recipientId = access.membership.peerId ?? message.senderId;
    if (emoji === findReactionEmoji(message, userId) || (await hasBlocked(transaction, recipientId, userId))) {
      return null;
    }

    const reactions = replaceReaction(message, userId, emoji);
    return { reactions: reactions.length > 0 ? reactions : null };
  });
}
