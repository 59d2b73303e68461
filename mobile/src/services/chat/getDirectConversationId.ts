import { selectAllConversations } from '@/stores/chatSelectors';

import { openDirectConversation } from '../api/conversations';
import type { Session } from '../createSession';

/** Needs the network only for a conversation that this device does not know yet. */
export async function getDirectConversationId({ chatStore, http, sync }: Session, userId: string): Promise<string> {
  const knownConversation = selectAllConversations(chatStore.getState()).find(({ peer }) => peer?.id === userId);
  if (knownConversation) {
    return knownConversation.id;
  }
  const { id } = await openDirectConversation(http, userId);
  await sync.catchUp(id);
  return id;
}
