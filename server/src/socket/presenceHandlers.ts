import { presenceUpdateSchema } from '@tern/protocol';

import { runWithMutex } from './runWithMutex';
import type { DeviceSocket, EventHandlers } from './socketServer';
import type { ServiceContext } from '../services/context';
import { updatePresence } from '../services/presence/updatePresence';

/** Updates run in arrival order, so that a disconnect cannot be overtaken by an earlier `isOnline: true`. */
export function updateSocketPresence(
  context: ServiceContext,
  { id, data }: DeviceSocket,
  isOnline: boolean,
): Promise<void> {
  return runWithMutex(data.presenceMutex, () => updatePresence(context, data.caller, { socketId: id, isOnline }));
}

export const PRESENCE_HANDLERS: EventHandlers<'presence:update'> = {
  'presence:update': async (context, socket, payload) => {
    await updateSocketPresence(context, socket, presenceUpdateSchema.parse(payload).isOnline);
    return null;
  },
};
