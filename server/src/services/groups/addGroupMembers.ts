import { ApiError, GROUP_MAX_MEMBER_COUNT } from '@tern/protocol';
import { difference } from 'es-toolkit';

import type { ServiceContext } from '../context';
import { changeGroupAsOwner, insertNotice } from './changeGroup';
import { filterInviteeIds } from './filterInviteeIds';
import { startMemberships } from './groupMemberships';
import type { MembershipKey } from '../conversations/conversationAccess';
import { listMemberIds } from '../conversations/listMemberIds';

/** Skips those of `userIds` who are members already. */
export async function addGroupMembers(context: ServiceContext, key: MembershipKey, userIds: string[]): Promise<void> {
  await changeGroupAsOwner(context, key, async (change) => {
    const { memberCount } = change.group;
    const nonMemberIds = difference(userIds, await listMemberIds(change.transaction, key.conversationId, userIds));
    if (memberCount + nonMemberIds.length > GROUP_MAX_MEMBER_COUNT) {
      const message = `Adding ${nonMemberIds.length} to ${memberCount} members exceeds ${GROUP_MAX_MEMBER_COUNT}`;
      throw new ApiError('group_full', message);
    }

    const inviteeIds = await filterInviteeIds(change.transaction, key.userId, nonMemberIds);
    if (inviteeIds.length === 0) {
      return [];
    }
    await startMemberships(change, inviteeIds);
    return [await insertNotice(change, { type: 'added', userIds: inviteeIds })];
  });
}
