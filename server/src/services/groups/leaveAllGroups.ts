import { hasErrorCode } from '@tern/protocol';
import { and, eq, isNull } from 'drizzle-orm';
import { forEachAsync } from 'es-toolkit';

import { memberships } from '../../database/schema/conversations';
import { groups } from '../../database/schema/groups';
import type { ServiceContext } from '../context';
import { leaveGroup } from './leaveGroup';
import type { MembershipKey } from '../conversations/conversationAccess';

const CONCURRENT_TRANSACTION_COUNT = 4;

/** Uses one transaction a group, so call it outside any other. It is safe to repeat. */
export async function leaveAllGroups(context: ServiceContext, userId: string): Promise<void> {
  const joinedGroups = await context.database
    .select({ conversationId: groups.conversationId })
    .from(memberships)
    .innerJoin(groups, eq(groups.conversationId, memberships.conversationId))
    .where(and(eq(memberships.userId, userId), isNull(memberships.historyEndSeq)));

  await forEachAsync(joinedGroups, ({ conversationId }) => leaveGroupIfMember(context, { conversationId, userId }), {
    concurrency: CONCURRENT_TRANSACTION_COUNT,
  });
}

async function leaveGroupIfMember(context: ServiceContext, key: MembershipKey): Promise<void> {
  try {
    await leaveGroup(context, key);
  } catch (error) {
    // The membership may have ended since it was listed.
    if (!hasErrorCode(error, 'conversation_read_only')) {
      throw error;
    }
  }
}
