import { and, eq } from 'drizzle-orm';

import { matchAnyId } from '../../database/columns';
import { memberships } from '../../database/schema/conversations';
import { groups } from '../../database/schema/groups';
import type { ServiceContext } from '../context';

/** Sets the mode of many groups at once. Ignores an id that is not one of the user's groups. */
export async function routeGroupsToAssistant(
  { database, events }: ServiceContext,
  userId: string,
  conversationIds: string[],
): Promise<void> {
  const references = await database
    .update(memberships)
    .set({ mode: 'assistant' })
    .from(groups)
    .where(
      and(
        eq(memberships.userId, userId),
        eq(memberships.conversationId, groups.conversationId),
        matchAnyId(groups.conversationId, conversationIds),
      ),
    )
    .returning({ conversationId: memberships.conversationId });

  for (const reference of references) {
    events.publishToUsers([userId], 'conversation:changed', reference);
  }
}
