import { randomUUID } from 'node:crypto';

import { ApiError, type GroupNotice } from '@tern/protocol';
import { eq } from 'drizzle-orm';

import type { Delivery } from '../../adapters/eventPublisher';
import type { Database } from '../../database/connectDatabase';
import { groups, type GroupRow } from '../../database/schema/groups';
import type { ServiceContext } from '../context';
import { assertCanSend, type MembershipKey } from '../conversations/conversationAccess';
import { lockConversation } from '../conversations/lockConversation';
import { insertMessage, type NewMessage } from '../messages/insertMessages';
import { publishDeliveries } from '../messages/publishDeliveries';

/** A transaction that holds a group's lock on behalf of one of its members. */
export interface GroupChange {
  transaction: Database;
  /** The row as it was when the lock was taken. */
  group: GroupRow;
  actorId: string;
  now: Date;
}

/** Returns the notices that it inserted. */
type ApplyChange = (change: GroupChange) => Promise<Delivery[]>;

/** Runs `applyChange` under the lock for a current member, then publishes its notices, on which devices catch up. */
export async function changeGroup(
  context: ServiceContext,
  key: MembershipKey,
  applyChange: ApplyChange,
): Promise<void> {
  const notices = await context.database.transaction(async (transaction) => {
    const access = await lockConversation(transaction, key);
    const [group] = await transaction.select().from(groups).where(eq(groups.conversationId, key.conversationId));
    if (!group) {
      throw new ApiError('not_found', `conversationId ${key.conversationId} is not a group`);
    }
    assertCanSend(access);
    return applyChange({ transaction, group, actorId: key.userId, now: context.clock.now() });
  });
  publishDeliveries(context, notices);
}

/** Like `changeGroup`, and throws `not_group_owner` for any member but the owner. */
export async function changeGroupAsOwner(
  context: ServiceContext,
  key: MembershipKey,
  applyChange: ApplyChange,
): Promise<void> {
  await context.rateLimiter.consumePoints('groupChanges', key.userId);
  await changeGroup(context, key, (change) => {
    if (change.group.ownerId !== key.userId) {
      throw new ApiError('not_group_owner', `userId ${key.userId} does not own conversationId ${key.conversationId}`);
    }
    return applyChange(change);
  });
}

export async function updateGroupRow({ transaction, group }: GroupChange, values: Partial<GroupRow>): Promise<void> {
  await transaction.update(groups).set(values).where(eq(groups.conversationId, group.conversationId));
}

export function buildNoticeMessage({ conversationId }: GroupRow, actorId: string, notice: GroupNotice): NewMessage {
  return { id: randomUUID(), conversationId, senderId: actorId, kind: 'system', details: { notice } };
}

/** Reaches those who are members at the time of the call, which must include the actor. */
export function insertNotice(
  { transaction, group, actorId, now }: GroupChange,
  notice: GroupNotice,
): Promise<Delivery> {
  return insertMessage(transaction, buildNoticeMessage(group, actorId, notice), now);
}
