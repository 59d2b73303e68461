import { createTextContent, isEditableContent, type EditRequest } from '@tern/protocol';

import { hasBlocked } from '../blocks/hasBlocked';
import type { Caller, ServiceContext } from '../context';
import { assertWithinRecallWindow, changeMessage, createNotChangeableError } from './changeMessage';
import { assertCanSend } from '../conversations/conversationAccess';
import { deleteMessageTranslations } from '../translations/deleteTranslations';

export async function editMessage(
  context: ServiceContext,
  caller: Caller,
  { body, ...reference }: EditRequest,
): Promise<void> {
  const now = context.clock.now();
  await changeMessage(context, caller, reference, async (transaction, message, access) => {
    assertCanSend(access);
    if (message.senderId !== caller.userId || !isEditableContent(message)) {
      throw createNotChangeableError(message);
    }
    assertWithinRecallWindow(message, now);
    const { peerId } = access.membership;
    if (body === message.body || (peerId && (await hasBlocked(transaction, peerId, caller.userId)))) {
      return null;
    }

    await deleteMessageTranslations(transaction, reference);
    return { ...createTextContent(body), editedAt: now };
  });
}
