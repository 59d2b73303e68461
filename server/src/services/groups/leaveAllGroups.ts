import { hasErrorCode } from '@tern/protocol';
import { and, eq, isNull } from 'drizzle-orm';

import { memberships } from '../../database/schema/conversations';
import { groups } from '../../database/schema/groups';
import type { ServiceContext } from '../context';
import { leaveGroup } from './leaveGroup';

/** Uses one transaction a group, so call it outside any other. It is safe to repeat. */
export async function leaveAllGroups(context: ServiceContext, userId: string): Promise<void> {
  const joinedGroups = await context.database
    .select({ conversationId: groups.conversationId })
    .from(memberships)
    .innerJoin(groups, eq(groups.conversationId, memberships.conversationId))
    .where(and(eq(memberships.userId, userId), isNull(memberships.historyEndSeq)));

  for (const { conversationId } of joinedGroups) {
    try {
      await leaveGroup(context, { conversationId, userId });
    } catch (error) {
      // The membership may have ended since it was listed.
      if (!hasErrorCode(error, 'conversation_read_only')) {
        throw error;
      }
    }
  }
}
