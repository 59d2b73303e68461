import type { UserProfile } from '@tern/protocol';

import type { ServiceContext } from '../context';
import { selectMemberProfiles } from './selectMemberProfiles';
import { requireConversationAccess, type MembershipKey } from '../conversations/conversationAccess';

/** An ex-member gets an empty list. */
export async function listGroupMembers({ database }: ServiceContext, key: MembershipKey): Promise<UserProfile[]> {
  const { membership } = await requireConversationAccess(database, key);
  return membership.historyEndSeq === null ? selectMemberProfiles(database, key.conversationId) : [];
}
