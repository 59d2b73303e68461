import { PAYLOAD_MAX_BYTES } from '@tern/protocol';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';

import type { Caller } from '../services/context';

// Event types are enforced by `handleEvent` and `EventPublisher`, through which all events pass.
export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Caller>;
export type DeviceSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Caller>;

export function createSocketServer(): SocketServer {
  return new Server({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: PAYLOAD_MAX_BYTES });
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getDeviceRoom(deviceId: string): string {
  return `device:${deviceId}`;
}
