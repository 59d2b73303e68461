import type { NotificationTarget } from '@tern/protocol';

import { selectCachedMessage } from '@/database/messages';
import { selectBadgeCount, selectConversation, selectReadSeq } from '@/stores/chatSelectors';
import type { ChatState } from '@/stores/chatStore';

import type { SessionCore } from '../session/SessionCore';

type MessageTarget = Extract<NotificationTarget, { type: 'message' }>;

/** The number of recalls, edits and reactions that the cache has applied to the conversation. */
function selectUpdateCount(state: ChatState | undefined, conversationId: string): number | undefined {
  const conversation = state?.syncedConversations[conversationId]?.conversation;
  return conversation && conversation.changeVersion - conversation.lastSeq;
}

/** The returned function dismisses the notifications of read and recalled messages, and updates the icon badge. */
export function createNotificationCleanup({ adapters, chatStore, database }: SessionCore): () => Promise<void> {
  let previousState: ChatState | undefined;

  async function isObsolete(state: ChatState, { conversationId, seq }: MessageTarget): Promise<boolean> {
    const conversation = selectConversation(state, conversationId);
    if (conversation && seq <= selectReadSeq(state, conversation)) {
      return true;
    }
    if (selectUpdateCount(state, conversationId) === selectUpdateCount(previousState, conversationId)) {
      return false;
    }
    const message = await database.read((sqlite) => selectCachedMessage(sqlite, { conversationId, seq }));
    // The change may have been the recall of a message that is older than the cache.
    const isBeforeCache = seq < (state.syncedConversations[conversationId]?.oldestLoadedSeq ?? 0);
    return isBeforeCache || message?.recalledAt !== undefined;
  }

  return async () => {
    const state = chatStore.getState();
    for (const target of await adapters.notifications.listShownTargets()) {
      if (target.type === 'message' && (await isObsolete(state, target))) {
        await adapters.notifications.dismissNotification(target);
      }
    }
    await adapters.notifications.setBadgeCount(selectBadgeCount(state));
    previousState = state;
  };
}
