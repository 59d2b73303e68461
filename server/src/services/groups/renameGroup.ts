import type { ServiceContext } from '../context';
import { changeGroupAsOwner, insertNotice, updateGroupRow } from './changeGroup';
import type { MembershipKey } from '../conversations/conversationAccess';

export async function renameGroup(context: ServiceContext, key: MembershipKey, name: string): Promise<void> {
  await changeGroupAsOwner(context, key, async (change) => {
    if (name === change.group.name) {
      return [];
    }
    await updateGroupRow(change, { name });
    return [await insertNotice(change, { type: 'renamed', name })];
  });
}
