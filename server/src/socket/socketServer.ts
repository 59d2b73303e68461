import type { Server as HttpServer } from 'node:http';

import { PAYLOAD_MAX_BYTES, type ClientEventName, type ClientEvents } from '@tern/protocol';
import type { Mutex } from 'es-toolkit';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';

import type { Caller, ServiceContext } from '../services/context';

interface SocketData {
  caller: Caller;
  pendingEventCount: number;
  callMutex: Mutex;
  presenceMutex: Mutex;
}

// Event types are enforced by `EventHandlers` and `EventPublisher`, through which all events pass.
export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;
export type DeviceSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export type EventHandler<Result> = (context: ServiceContext, socket: DeviceSocket, payload: unknown) => Promise<Result>;
export type EventHandlers<Names extends ClientEventName> = {
  [Name in Names]: EventHandler<ClientEvents[Name]['result']>;
};

export function createSocketServer(): SocketServer {
  return new Server({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: PAYLOAD_MAX_BYTES });
}

export function attachSocketServer(io: SocketServer, httpServer: HttpServer): void {
  io.attach(httpServer);
  // Engine.IO would keep each connection's HTTP request in memory: https://socket.io/docs/v4/memory-usage/
  io.engine.on('connection', (connection: { request: unknown }) => {
    connection.request = null;
  });
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getDeviceRoom(deviceId: string): string {
  return `device:${deviceId}`;
}
