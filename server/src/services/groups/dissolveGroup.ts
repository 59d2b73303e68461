import type { ServiceContext } from '../context';
import { changeGroupAsOwner, insertNotice, updateGroupRow } from './changeGroup';
import { endMemberships } from './groupMemberships';
import type { MembershipKey } from '../conversations/conversationAccess';

/** Ends every membership. The history stays readable. */
export async function dissolveGroup(context: ServiceContext, key: MembershipKey): Promise<void> {
  await changeGroupAsOwner(context, key, async (change) => {
    const notice = await insertNotice(change, { type: 'dissolved' });
    await endMemberships(change.transaction, [key.conversationId], notice.recipientIds);
    await updateGroupRow(change, { dissolvedAt: change.now });
    return [notice];
  });
}
