import { socketAuthSchema } from '@tern/protocol';

import { registerConversationHandlers } from './conversationHandlers';
import { limitSendBuffer } from './limitSendBuffer';
import { registerDeviceTransferHandlers } from './deviceTransferHandlers';
import { registerPresenceHandlers } from './presenceHandlers';
import { getDeviceRoom, getUserRoom, type DeviceSocket, type SocketServer } from './socketServer';
import { toErrorBody } from '../middleware/errorMapping';
import type { Caller, ServiceContext } from '../services/context';
import { assertDatabaseCapacity } from '../services/health/assertDatabaseCapacity';
import { authenticateToken } from '../services/sessions/authenticateToken';
import { registerCallHandlers } from './callHandlers';
import { registerMessageHandlers } from './messageHandlers';

export function registerSocketHandlers(context: ServiceContext, io: SocketServer): void {
  async function authenticateSocket(socket: DeviceSocket): Promise<Caller> {
    assertDatabaseCapacity(context);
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
    context.backgroundTasks.start(authenticateSocket(socket).catch(() => socket.conn.close()));

    limitSendBuffer(socket);
    registerConversationHandlers(context, socket);
    registerMessageHandlers(context, socket);
    registerDeviceTransferHandlers(context, socket);
    registerPresenceHandlers(context, socket);
    registerCallHandlers(context, socket);
  });
}
