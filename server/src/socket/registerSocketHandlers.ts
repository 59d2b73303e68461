import { socketAuthSchema } from '@tern/protocol';
import { Mutex } from 'es-toolkit';

import { handleEvent, isClientEventName } from './handleEvent';
import { limitSendBuffer } from './limitSendBuffer';
import { updateSocketPresence } from './presenceHandlers';
import { getDeviceRoom, getUserRoom, type DeviceSocket, type SocketServer } from './socketServer';
import { toErrorBody } from '../middleware/errorMapping';
import type { Caller, ServiceContext } from '../services/context';
import { assertDatabaseCapacity } from '../services/health/assertDatabaseCapacity';
import { authenticateToken } from '../services/sessions/authenticateToken';

export function registerSocketHandlers(context: ServiceContext, io: SocketServer): void {
  async function authenticateSocket(socket: DeviceSocket): Promise<Caller> {
    assertDatabaseCapacity(context);
    return authenticateToken(context, socketAuthSchema.parse(socket.handshake.auth).token);
  }

  io.use((socket, next) => {
    authenticateSocket(socket).then(
      (caller) => {
        socket.data = { caller, pendingEventCount: 0, callMutex: new Mutex(), presenceMutex: new Mutex() };
        next();
      },
      (error: unknown) => {
        next(new Error(toErrorBody(error, context.logger).code));
      },
    );
  });

  io.on('connection', (socket) => {
    const { userId, deviceId } = socket.data.caller;
    void socket.join([getUserRoom(userId), getDeviceRoom(deviceId)]);
    // A revocation between the handshake's check and the join found no socket to close, so check again.
    context.backgroundTasks.start(authenticateSocket(socket).catch(() => socket.conn.close()));

    limitSendBuffer(socket);
    socket.onAny((eventName: string, ...eventArguments: unknown[]) => {
      if (socket.connected && isClientEventName(eventName)) {
        context.backgroundTasks.start(handleEvent(context, socket, eventName, eventArguments));
      }
    });
    socket.on('disconnect', () => {
      context.backgroundTasks.start(updateSocketPresence(context, socket, false));
    });
  });
}
