import { lte } from 'drizzle-orm';

import { deviceLinks } from '../../database/schema/deviceLinks';
import type { ServiceContext } from '../context';

export async function deleteExpiredDeviceLinks({ database, clock }: ServiceContext): Promise<void> {
  await database.delete(deviceLinks).where(lte(deviceLinks.expiresAt, clock.now()));
}
