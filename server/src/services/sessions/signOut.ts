import { eq } from 'drizzle-orm';

import { devices } from '../../database/schema/accounts';
import type { Caller, ServiceContext } from '../context';
import { revokeSessions } from './revokeSessions';

export async function signOut({ database, events }: ServiceContext, { userId, deviceId }: Caller): Promise<void> {
  events.disconnectDevices(await revokeSessions(database, eq(devices.userId, userId), eq(devices.id, deviceId)));
}
