import { socketAuthSchema } from '@tern/protocol';

import { registerConversationHandlers } from './conversationHandlers';
import { registerPresenceHandlers } from './presenceHandlers';
import { getDeviceRoom, getUserRoom, type DeviceSocket, type SocketServer } from './socketServer';
import { toErrorBody } from '../middleware/errorMapping';
import type { Caller, ServiceContext } from '../services/context';
import { authenticateToken } from '../services/sessions/authenticateToken';

export function registerSocketHandlers(context: ServiceContext, io: SocketServer): void {
  async function authenticateSocket(socket: DeviceSocket): Promise<Caller> {
    return authenticateToken(context, socketAuthSchema.parse(socket.handshake.auth).token);
  }

  io.use((socket, next) => {
    authenticateSocket(socket).then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (error: unknown) => {
        next(new Error(toErrorBody(error, context.logger).code));
      },
    );
  });

  io.on('connection', (socket) => {
    void socket.join([getUserRoom(socket.data.userId), getDeviceRoom(socket.data.deviceId)]);
    // A revocation between the handshake's check and the join found no socket to close, so check again.
    context.backgroundTasks.start(authenticateSocket(socket).catch(() => socket.disconnect(true)));

    registerConversationHandlers(context, socket);
    registerPresenceHandlers(context, socket);
  });
}
