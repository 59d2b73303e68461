import { ApiError, type ConversationSettingsUpdate } from '@tern/protocol';

import { memberships } from '../../database/schema/conversations';
import type { ServiceContext } from '../context';
import { matchMembership, requireConversationAccess, type MembershipKey } from './conversationAccess';

export async function updateConversationSettings(
  { database, events }: ServiceContext,
  key: MembershipKey,
  update: ConversationSettingsUpdate,
): Promise<void> {
  const { conversation } = await requireConversationAccess(database, key);
  if (update.mode === 'assistant' && conversation.type !== 'group') {
    throw new ApiError('invalid_request', `mode assistant requires type group, but type is ${conversation.type}`);
  }

  await database.update(memberships).set(update).where(matchMembership(key));
  events.publishToUsers([key.userId], 'conversation:changed', { conversationId: conversation.id });
}
