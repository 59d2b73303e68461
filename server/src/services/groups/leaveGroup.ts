import { and, ne } from 'drizzle-orm';

import type { ServiceContext } from '../context';
import { changeGroup, insertNotice, type GroupChange } from './changeGroup';
import { endMemberships } from './groupMemberships';
import { setGroupOwner } from './transferGroupOwnership';
import type { Delivery } from '../../adapters/eventPublisher';
import { memberships } from '../../database/schema/conversations';
import { matchCurrentMembers, type MembershipKey } from '../conversations/conversationAccess';

async function findNextOwnerId({ transaction, group }: GroupChange): Promise<string | undefined> {
  const [member] = await transaction
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(matchCurrentMembers(group.conversationId), ne(memberships.userId, group.ownerId)))
    .orderBy(memberships.joinSeq, memberships.joinIndex)
    .limit(1);
  return member?.userId;
}

/** When the owner leaves, the longest-standing member becomes owner. */
export async function leaveGroup(context: ServiceContext, key: MembershipKey): Promise<void> {
  await changeGroup(context, key, async (change) => {
    const notices: Delivery[] = [];
    const nextOwnerId = change.group.ownerId === key.userId ? await findNextOwnerId(change) : undefined;
    if (nextOwnerId) {
      notices.push(await setGroupOwner(change, nextOwnerId));
    }
    notices.push(await insertNotice(change, { type: 'left' }));
    await endMemberships(change, [key.userId]);
    return notices;
  });
}
