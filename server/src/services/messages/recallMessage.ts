import { hasUserContent, type MessageReference } from '@tern/protocol';
import { compact } from 'es-toolkit';

import { releaseAttachments } from '../attachments/releaseAttachments';
import type { Caller, ServiceContext } from '../context';
import { assertWithinRecallWindow, changeMessage, createNotChangeableError } from './changeMessage';
import { deleteMessageTranslations } from '../translations/deleteTranslations';

/** Removes the content for everyone. A sender who can no longer write to the conversation may still recall. */
export async function recallMessage(
  context: ServiceContext,
  caller: Caller,
  reference: MessageReference,
): Promise<void> {
  const now = context.clock.now();
  const change = await changeMessage(context, caller, reference, async (transaction, message) => {
    if (message.recalledAt !== undefined) {
      return null;
    }
    if (message.senderId !== caller.userId || !hasUserContent(message)) {
      throw createNotChangeableError(message);
    }
    assertWithinRecallWindow(message, now);

    await deleteMessageTranslations(transaction, reference);
    await releaseAttachments(transaction, compact([message.details?.attachment?.id]));
    return { body: null, details: null, attachmentId: null, reactions: null, editedAt: null, recalledAt: now };
  });

  if (change) {
    context.messagePushQueue.enqueueRecall(change.previousMessage, change.viewerIds);
  }
}
