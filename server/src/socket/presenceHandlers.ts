import { presenceUpdateSchema } from '@tern/protocol';
import { Mutex } from 'es-toolkit';

import { handleEvent } from './handleEvent';
import type { DeviceSocket } from './socketServer';
import type { ServiceContext } from '../services/context';
import { updatePresence } from '../services/presence/updatePresence';

export function registerPresenceHandlers(context: ServiceContext, socket: DeviceSocket): void {
  // Updates run in arrival order, so that a disconnect cannot be overtaken by an earlier `isOnline: true`.
  const mutex = new Mutex();

  async function setPresence(isOnline: boolean): Promise<null> {
    await mutex.acquire();
    try {
      await updatePresence(context, socket.data, { socketId: socket.id, isOnline });
      return null;
    } finally {
      mutex.release();
    }
  }

  handleEvent(context, socket, 'presence:update', (payload) =>
    setPresence(presenceUpdateSchema.parse(payload).isOnline),
  );

  socket.on('disconnect', () => {
    context.backgroundTasks.start(setPresence(false));
  });
}
