import type { SendAck, SendRequest } from '@tern/protocol';

import type { Caller, ServiceContext } from '../context';

export async function sendMessage(
  context: ServiceContext,
  { userId, deviceId }: Caller,
  { id, conversationId, content }: SendRequest,
): Promise<SendAck> {
  await context.rateLimiter.consumePoints('sends', deviceId);
  return context.messageWriter.writeMessage({ id, conversationId, senderId: userId, ...content }, deviceId);
}
