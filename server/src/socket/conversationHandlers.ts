import { conversationReferenceSchema, readPositionSchema, sendRequestSchema } from '@tern/protocol';

import type { EventHandlers } from './socketServer';
import { markConversationRead } from '../services/conversations/markConversationRead';
import { publishTyping } from '../services/conversations/publishTyping';
import { sendMessage } from '../services/messages/sendMessage';

export const CONVERSATION_HANDLERS: EventHandlers<'message:send' | 'conversation:read' | 'conversation:typing'> = {
  'message:send': (context, socket, payload) =>
    sendMessage(context, socket.data.caller, sendRequestSchema.parse(payload)),
  'conversation:read': async (context, socket, payload) => {
    await markConversationRead(context, socket.data.caller.userId, readPositionSchema.parse(payload));
    return null;
  },
  'conversation:typing': async (context, socket, payload) => {
    await publishTyping(context, socket.data.caller, conversationReferenceSchema.parse(payload).conversationId);
    return null;
  },
};
