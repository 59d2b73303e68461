import { editRequestSchema, messageReferenceSchema, reactionRequestSchema } from '@tern/protocol';

import { handleEvent } from './handleEvent';
import type { DeviceSocket } from './socketServer';
import type { ServiceContext } from '../services/context';
import { editMessage } from '../services/messages/editMessage';
import { recallMessage } from '../services/messages/recallMessage';
import { setReaction } from '../services/messages/setReaction';

export function registerMessageHandlers(context: ServiceContext, socket: DeviceSocket): void {
  const caller = socket.data;

  handleEvent(context, socket, 'message:recall', async (payload) => {
    await recallMessage(context, caller, messageReferenceSchema.parse(payload));
    return null;
  });

  handleEvent(context, socket, 'message:edit', async (payload) => {
    await editMessage(context, caller, editRequestSchema.parse(payload));
    return null;
  });

  handleEvent(context, socket, 'message:react', async (payload) => {
    await setReaction(context, caller, reactionRequestSchema.parse(payload));
    return null;
  });
}
