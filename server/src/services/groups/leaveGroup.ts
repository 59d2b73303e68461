import type { ServiceContext } from '../context';
import { changeGroup, insertNotice } from './changeGroup';
import { endMemberships } from './groupMemberships';
import { selectMemberProfiles } from './selectMemberProfiles';
import { setGroupOwner } from './transferGroupOwnership';
import type { MembershipKey } from '../conversations/conversationAccess';
import type { Delivery } from '../messages/insertMessages';

/** When the owner leaves, the longest-standing member becomes owner. */
export async function leaveGroup(context: ServiceContext, key: MembershipKey): Promise<void> {
  await changeGroup(context, key, async (change) => {
    const notices: Delivery[] = [];
    if (change.group.ownerId === key.userId) {
      const members = await selectMemberProfiles(change.transaction, key.conversationId);
      const nextOwner = members.find((member) => member.id !== key.userId);
      if (nextOwner) {
        notices.push(await setGroupOwner(change, nextOwner.id));
      }
    }
    notices.push(await insertNotice(change, { type: 'left' }));
    await endMemberships(change, [key.userId]);
    return notices;
  });
}
