import { and, ne, not } from 'drizzle-orm';

import { matchAnyId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { users } from '../../database/schema/accounts';
import { momentActivities } from '../../database/schema/moments';
import { matchBlock } from '../blocks/blockConditions';

interface NewActivity {
  momentId: string;
  actorId: string;
  /** Null for a like. */
  commentId: string | null;
  createdAt: Date;
}

/**
 * Adds the activity for each of `candidateIds` but the actor, and returns those who got it.
 * A user who blocks the actor gets no row, so that none appears after unblocking.
 */
export async function insertActivities(
  transaction: Database,
  activity: NewActivity,
  candidateIds: string[],
): Promise<string[]> {
  const recipients = await transaction
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        matchAnyId(users.id, candidateIds),
        ne(users.id, activity.actorId),
        not(matchBlock(users.id, activity.actorId)),
      ),
    );
  const recipientIds = recipients.map((recipient) => recipient.id);
  if (recipientIds.length > 0) {
    await transaction
      .insert(momentActivities)
      .values(recipientIds.map((recipientId) => ({ ...activity, recipientId })));
  }
  return recipientIds;
}
