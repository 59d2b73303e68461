import type { Conversation, NewGroup } from '@tern/protocol';

import { requireRow } from '../../database/requireRow';
import { conversations } from '../../database/schema/conversations';
import { groups } from '../../database/schema/groups';
import type { ServiceContext } from '../context';
import { insertNotice } from './changeGroup';
import { filterInviteeIds } from './filterInviteeIds';
import { startMemberships } from './groupMemberships';
import { getConversation } from '../conversations/getConversation';
import { publishDeliveries } from '../messages/publishDeliveries';

/** A repeated `conversationId` changes nothing, and returns the conversation if the caller is in it. */
export async function createGroup(
  context: ServiceContext,
  ownerId: string,
  { conversationId, name, userIds }: NewGroup,
): Promise<Conversation> {
  await context.rateLimiter.consumePoints('groupCreations', ownerId);
  const now = context.clock.now();

  const notice = await context.database.transaction(async (transaction) => {
    const inviteeIds = await filterInviteeIds(transaction, ownerId, userIds);
    const { rowCount } = await transaction
      .insert(conversations)
      .values({ id: conversationId, type: 'group', createdAt: now })
      .onConflictDoNothing();
    if (rowCount === 0) {
      return undefined;
    }
    const group = requireRow(await transaction.insert(groups).values({ conversationId, name, ownerId }).returning());
    const change = { transaction, group, actorId: ownerId, now };
    await startMemberships(change, [ownerId, ...inviteeIds]);
    return insertNotice(change, { type: 'created' });
  });

  if (notice) {
    publishDeliveries(context, [notice]);
  }
  return getConversation(context.database, { conversationId, userId: ownerId });
}
