import { getDeviceRoom, getUserRoom, type SocketServer } from './socketServer';
import type { Delivery, EventPublisher } from '../adapters/eventPublisher';

const DELIVERIES_EVENT = 'deliveries';

/** Socket.IO treats an empty list of rooms as every socket, so each method checks for one. */
export function createEventPublisher(io: SocketServer, hasOtherProcesses: boolean): EventPublisher {
  function emitToLocalRecipients(deliveries: Delivery[]): void {
    for (const { messages, recipientIds, excludedDeviceId } of deliveries) {
      if (recipientIds.length > 0) {
        io.local
          .to(recipientIds.map(getUserRoom))
          .except(excludedDeviceId ? getDeviceRoom(excludedDeviceId) : [])
          .emit('messages:changed', messages);
      }
    }
  }
  io.on(DELIVERIES_EVENT, emitToLocalRecipients);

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
    publishDeliveries(deliveries) {
      // One Redis message carries the whole batch. It leaves first, so that all processes write to their sockets at once.
      if (hasOtherProcesses) {
        io.serverSideEmit(DELIVERIES_EVENT, deliveries);
      }
      emitToLocalRecipients(deliveries);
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
