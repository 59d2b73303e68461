import type { ServiceContext } from '../context';
import { changeGroupAsOwner, insertNotice } from './changeGroup';
import { endMemberships } from './groupMemberships';
import { requireOtherMember } from './requireOtherMember';
import type { MembershipKey } from '../conversations/conversationAccess';

export async function removeGroupMember(context: ServiceContext, key: MembershipKey, memberId: string): Promise<void> {
  await changeGroupAsOwner(context, key, async (change) => {
    await requireOtherMember(change, memberId);
    const notice = await insertNotice(change, { type: 'removed', userIds: [memberId] });
    await endMemberships(change.transaction, [key.conversationId], [memberId]);
    return [notice];
  });
}
