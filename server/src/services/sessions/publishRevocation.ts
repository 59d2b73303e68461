import type { ServiceContext } from '../context';

/** Closes the sockets of the revoked devices and updates the user's remaining ones. Call it after the commit. */
export function publishRevocation({ events }: ServiceContext, userId: string, revokedDeviceIds: string[]): void {
  events.disconnectDevices(revokedDeviceIds);
  events.publishToUsers([userId], 'devices:changed');
  events.publishToUsers([userId], 'device-transfers:changed');
}
