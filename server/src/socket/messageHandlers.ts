import {
  editRequestSchema,
  messageReferenceSchema,
  reactionRequestSchema,
  type MessageClientEvents,
} from '@tern/protocol';

import type { EventHandlers } from './socketServer';
import { editMessage } from '../services/messages/editMessage';
import { recallMessage } from '../services/messages/recallMessage';
import { setReaction } from '../services/messages/setReaction';

export const MESSAGE_HANDLERS: EventHandlers<keyof MessageClientEvents> = {
  'message:recall': async (context, socket, payload) => {
    await recallMessage(context, socket.data.caller, messageReferenceSchema.parse(payload));
    return null;
  },
  'message:edit': async (context, socket, payload) => {
    await editMessage(context, socket.data.caller, editRequestSchema.parse(payload));
    return null;
  },
  'message:react': async (context, socket, payload) => {
    await setReaction(context, socket.data.caller, reactionRequestSchema.parse(payload));
    return null;
  },
};
