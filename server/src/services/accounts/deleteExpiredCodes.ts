import { lte } from 'drizzle-orm';

import { oneTimeCodes } from '../../database/schema/accounts';
import type { ServiceContext } from '../context';

export async function deleteExpiredCodes({ database, clock }: ServiceContext): Promise<void> {
  await database.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, clock.now()));
}
