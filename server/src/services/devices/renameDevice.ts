import { devices } from '../../database/schema/accounts';
import type { ServiceContext } from '../context';
import { createDeviceNotFoundError, matchActiveDevice, type DeviceKey } from './activeDevices';

export async function renameDevice({ database, events }: ServiceContext, key: DeviceKey, name: string): Promise<void> {
  const { rowCount } = await database.update(devices).set({ name }).where(matchActiveDevice(key));
  if (rowCount === 0) {
    throw createDeviceNotFoundError(key);
  }

  events.publishToUsers([key.userId], 'devices:changed');
  events.publishToUsers([key.userId], 'device-transfers:changed');
}
