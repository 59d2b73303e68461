import { and, ne } from 'drizzle-orm';

import type { ServiceContext } from '../context';
import { buildNoticeMessage, changeGroup, type GroupChange } from './changeGroup';
import { endMemberships } from './groupMemberships';
import { setGroupOwner } from './transferGroupOwnership';
import type { Delivery } from '../../adapters/eventPublisher';
import type { Database } from '../../database/connectDatabase';
import { memberships } from '../../database/schema/conversations';
import type { GroupRow } from '../../database/schema/groups';
import { matchCurrentMembers, type MembershipKey } from '../conversations/conversationAccess';
import { insertMessages } from '../messages/insertMessages';

async function findNextOwnerId(transaction: Database, group: GroupRow): Promise<string | undefined> {
  const [member] = await transaction
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(matchCurrentMembers(group.conversationId), ne(memberships.userId, group.ownerId)))
    .orderBy(memberships.joinSeq, memberships.joinIndex)
    .limit(1);
  return member?.userId;
}

/** The actor must be a current member of all `lockedGroups`. Where they are the owner, the longest-standing member takes over. */
export async function leaveLockedGroups(
  change: Omit<GroupChange, 'group'>,
  lockedGroups: GroupRow[],
): Promise<Delivery[]> {
  const { transaction, actorId, now } = change;
  const notices: Delivery[] = [];
  for (const group of lockedGroups) {
    const nextOwnerId = group.ownerId === actorId ? await findNextOwnerId(transaction, group) : undefined;
    if (nextOwnerId) {
      notices.push(await setGroupOwner({ ...change, group }, nextOwnerId));
    }
  }

  const leaveMessages = lockedGroups.map((group) => buildNoticeMessage(group, actorId, { type: 'left' }));
  notices.push(...(await insertMessages(transaction, leaveMessages, now)));
  const conversationIds = lockedGroups.map((group) => group.conversationId);
  await endMemberships(transaction, conversationIds, [actorId]);
  return notices;
}

export async function leaveGroup(context: ServiceContext, key: MembershipKey): Promise<void> {
  await changeGroup(context, key, (change) => leaveLockedGroups(change, [change.group]));
}
