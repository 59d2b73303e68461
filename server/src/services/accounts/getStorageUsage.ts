import type { ServerStorageUsage } from '@tern/protocol';
import { count, eq, sql } from 'drizzle-orm';

import { requireRow } from '../../database/requireRow';
import { attachments } from '../../database/schema/attachments';
import type { ServiceContext } from '../context';

export async function getStorageUsage({ database }: ServiceContext, userId: string): Promise<ServerStorageUsage> {
  return requireRow(
    await database
      .select({ fileCount: count(), sizeBytes: sql`coalesce(sum(${attachments.sizeBytes}), 0)`.mapWith(Number) })
      .from(attachments)
      .where(eq(attachments.ownerId, userId)),
  );
}
