import { selectAllConversations } from '@/stores/chatSelectors';

import { openSelfConversation } from '../api/account';
import type { Session } from '../createSession';

/** Returns the id of Saved messages. Needs the network only the first time on this device. */
export async function getSelfConversationId({ chatStore, http, sync }: Session): Promise<string> {
  const knownConversation = selectAllConversations(chatStore.getState()).find(({ type }) => type === 'self');
  if (knownConversation) {
    return knownConversation.id;
  }
  const { id } = await openSelfConversation(http);
  await sync.catchUp(id);
  return id;
}
