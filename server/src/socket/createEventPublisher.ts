import { getDeviceRoom, getUserRoom, type SocketServer } from './socketServer';
import type { EventPublisher } from '../adapters/eventPublisher';

/** Socket.IO treats an empty list of rooms as every socket, so each method checks for one. */
export function createEventPublisher(io: SocketServer): EventPublisher {
  return {
    publishToUsers(userIds, eventName, ...payload) {
      if (userIds.length > 0) {
        io.to(userIds.map(getUserRoom)).emit(eventName, ...payload);
      }
    },
    publishToDevices(deviceIds, eventName, ...payload) {
      if (deviceIds.length > 0) {
        io.to(deviceIds.map(getDeviceRoom)).emit(eventName, ...payload);
      }
    },
    publishToOtherDevices({ userIds, excludedDeviceId }, eventName, ...payload) {
      if (userIds.length > 0) {
        io.to(userIds.map(getUserRoom))
          .except(getDeviceRoom(excludedDeviceId))
          .emit(eventName, ...payload);
      }
    },
    disconnectDevices(deviceIds) {
      if (deviceIds.length > 0) {
        const sockets = io.in(deviceIds.map(getDeviceRoom));
        // The Redis adapter sends even a local disconnect through Redis, which may be down.
        sockets.local.disconnectSockets(true);
        sockets.disconnectSockets(true);
      }
    },
    getLocalSocketIds: () => Array.from(io.sockets.sockets.keys()),
  };
}
