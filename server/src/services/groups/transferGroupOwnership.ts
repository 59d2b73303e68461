import type { ServiceContext } from '../context';
import { changeGroupAsOwner, insertNotice, updateGroupRow, type GroupChange } from './changeGroup';
import { requireOtherMember } from './requireOtherMember';
import type { Delivery } from '../../adapters/eventPublisher';
import type { MembershipKey } from '../conversations/conversationAccess';

export async function transferGroupOwnership(
  context: ServiceContext,
  key: MembershipKey,
  ownerId: string,
): Promise<void> {
  await changeGroupAsOwner(context, key, async (change) => {
    await requireOtherMember(change, ownerId);
    return [await setGroupOwner(change, ownerId)];
  });
}

/** Returns the notice. */
export async function setGroupOwner(change: GroupChange, ownerId: string): Promise<Delivery> {
  await updateGroupRow(change, { ownerId });
  return insertNotice(change, { type: 'ownerChanged', userIds: [ownerId] });
}
