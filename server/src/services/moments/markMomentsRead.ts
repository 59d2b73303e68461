import type { MomentReadPosition } from '@tern/protocol';
import { sql } from 'drizzle-orm';

import { momentReadPositions } from '../../database/schema/moments';
import type { ServiceContext } from '../context';

/** A read position never moves back, and never past the present. */
export async function markMomentsRead(
  { clock, database, events }: ServiceContext,
  userId: string,
  { feedReadAt, activityReadAt }: MomentReadPosition,
): Promise<void> {
  const now = clock.now().getTime();
  await database
    .insert(momentReadPositions)
    .values({
      userId,
      feedReadAt: new Date(Math.min(feedReadAt, now)),
      activityReadAt: new Date(Math.min(activityReadAt, now)),
    })
    .onConflictDoUpdate({
      target: momentReadPositions.userId,
      set: {
        feedReadAt: sql`greatest(${momentReadPositions.feedReadAt}, excluded.feed_read_at)`,
        activityReadAt: sql`greatest(${momentReadPositions.activityReadAt}, excluded.activity_read_at)`,
      },
    });

  events.publishToUsers([userId], 'moments:read');
}
