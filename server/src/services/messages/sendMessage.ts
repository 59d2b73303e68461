import { isAttachmentContent, type SendAck, type SendRequest } from '@tern/protocol';

import { resolveMessageAttachment } from '../attachments/resolveMessageAttachment';
import type { Caller, ServiceContext } from '../context';

export async function sendMessage(
  context: ServiceContext,
  { userId, deviceId }: Caller,
  { id, conversationId, content }: SendRequest,
): Promise<SendAck> {
  await context.rateLimiter.consumePoints('sends', deviceId);
  const requestedMessage = { id, conversationId, senderId: userId, ...content };
  const newMessage = isAttachmentContent(content)
    ? await resolveMessageAttachment(context.database, requestedMessage, content.details.attachment.id)
    : requestedMessage;
  return context.messageWriter.writeMessage(newMessage, deviceId);
}
