import { and, eq, sql } from 'drizzle-orm';

import { matchMomentAudience, matchVisibleActor } from './momentAccess';
import type { Database } from '../../database/connectDatabase';
import { friendships } from '../../database/schema/friends';
import { moments } from '../../database/schema/moments';

/** Returns the post's audience, also after its deletion. With `actorId`, only those who see that user's likes and comments. */
export async function listMomentViewerIds(database: Database, momentId: string, actorId?: string): Promise<string[]> {
  const viewerId = sql`candidates.id`;
  const { rows } = await database.execute<{ id: string }>(sql`
    select ${viewerId} from ${moments}, lateral (
      select ${friendships.friendId} as id from ${friendships} where ${friendships.ownerId} = ${moments.authorId}
      union all select ${moments.authorId}
    ) as candidates
    where ${and(
      eq(moments.id, momentId),
      matchMomentAudience(viewerId),
      actorId ? matchVisibleActor(viewerId, actorId) : undefined,
    )}
  `);
  return rows.map((row) => row.id);
}
