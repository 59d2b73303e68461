import { conversationReferenceSchema, readPositionSchema, sendRequestSchema } from '@tern/protocol';

import { handleEvent } from './handleEvent';
import type { DeviceSocket } from './socketServer';
import type { ServiceContext } from '../services/context';
import { markConversationRead } from '../services/conversations/markConversationRead';
import { publishTyping } from '../services/conversations/publishTyping';
import { sendMessage } from '../services/messages/sendMessage';

export function registerConversationHandlers(context: ServiceContext, socket: DeviceSocket): void {
  const caller = socket.data;

  handleEvent(context, socket, 'message:send', (payload) =>
    sendMessage(context, caller, sendRequestSchema.parse(payload)),
  );

  handleEvent(context, socket, 'conversation:read', async (payload) => {
    await markConversationRead(context, caller.userId, readPositionSchema.parse(payload));
    return null;
  });

  handleEvent(context, socket, 'conversation:typing', async (payload) => {
    await publishTyping(context, caller, conversationReferenceSchema.parse(payload).conversationId);
    return null;
  });
}
