import { shouldNotify, type Conversation, type Message, type UserProfile } from '@tern/protocol';
import PQueue from 'p-queue';

import type { Unsubscribe } from '@/adapters/DeviceAdapters';
import { selectConversation, selectReadSeq } from '@/stores/chatSelectors';

import { createNewMessageFilter } from './createNewMessageFilter';
import { createNotificationCleanup } from './createNotificationCleanup';
import { fetchBlockedUsers } from '../api/blocks';
import type { Session } from '../createSession';
import { BLOCKED_USERS_QUERY_KEY } from '../friends/contactQueries';

const UNREAD_STATE_KEYS = ['syncedConversations', 'listEntries', 'pendingReadSeqs', 'conversationOverrides'] as const;

export interface NotifiableMessage {
  message: Message;
  conversation: Conversation;
  /** Undefined if the profile could not be fetched. */
  sender: UserProfile | undefined;
}

interface WatchOptions {
  isConversationOpen: (conversationId: string) => boolean;
  onNotifiableMessage: (notifiable: NotifiableMessage) => Promise<void>;
}

/** Reports each live message that should notify, and keeps the shown notifications and the icon badge current. */
export function watchMessages(
  session: Session,
  { isConversationOpen, onNotifiableMessage }: WatchOptions,
): Unsubscribe {
  const { adapters, chatStore, connection, credentials, http, queryClient, scope, sync, userDirectory } = session;
  const isNewMessage = createNewMessageFilter(chatStore);
  const cleanUpNotifications = createNotificationCleanup(session);
  // One queue, so that a read or a recall cannot overtake the notification that it must dismiss.
  const queue = new PQueue({ concurrency: 1 });
  let isCleanupQueued = false;

  function isCandidate(message: Message): boolean {
    const isOnScreen = adapters.appState.isForeground() && isConversationOpen(message.conversationId);
    return message.senderId !== credentials.userId && isNewMessage(message) && !isOnScreen;
  }

  async function handleMessage(message: Message): Promise<void> {
    const { conversationId, senderId, seq } = message;
    if (!selectConversation(chatStore.getState(), conversationId)) {
      await sync.catchUp(conversationId);
    }
    const blockedUsers = await queryClient.fetchQuery({
      queryKey: BLOCKED_USERS_QUERY_KEY,
      queryFn: () => fetchBlockedUsers(http),
    });
    const hasBlockedSender = blockedUsers.some((user) => user.id === senderId);

    const state = chatStore.getState();
    const conversation = selectConversation(state, conversationId);
    if (
      conversation &&
      seq > selectReadSeq(state, conversation) &&
      shouldNotify(message, { userId: credentials.userId, mode: conversation.mode, hasBlockedSender })
    ) {
      await onNotifiableMessage({ message, conversation, sender: await userDirectory.loadProfile(senderId) });
    }
  }

  function enqueueCleanup(): void {
    if (!isCleanupQueued) {
      isCleanupQueued = true;
      scope.runInBackground(queue.add(runCleanup, { priority: -1 }));
    }
  }

  function runCleanup(): Promise<void> {
    isCleanupQueued = false;
    return cleanUpNotifications();
  }

  const subscriptions = [
    connection.onEvent('messages:changed', (messages) => {
      scope.runInBackground(queue.addAll(messages.filter(isCandidate).map((message) => () => handleMessage(message))));
    }),
    chatStore.subscribe((state, previousState) => {
      if (UNREAD_STATE_KEYS.some((key) => state[key] !== previousState[key])) {
        enqueueCleanup();
      }
    }),
    adapters.appState.subscribe(enqueueCleanup),
  ];
  enqueueCleanup();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
