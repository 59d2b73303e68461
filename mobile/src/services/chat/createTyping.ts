import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CancelTimer } from '@/adapters/DeviceAdapters';

import type { SessionCore } from '../session/SessionCore';

const REPORT_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

export interface Typing {
  /** The ids of the users who are typing, by conversation id. */
  store: StoreApi<Record<string, string[]>>;
  /** Call it on every keystroke; it sends at most one event an interval. */
  reportTyping: (conversationId: string) => void;
}

export function createTyping({ adapters, connection, scope }: SessionCore): Typing {
  const store = createStore<Record<string, string[]>>(() => ({}));
  const expiryTimers = new Map<string, CancelTimer>();
  const reportTimes = new Map<string, number>();

  function removeTypingUser(conversationId: string, userId: string): void {
    const userIds = store.getState()[conversationId];
    if (userIds?.includes(userId)) {
      store.setState({ [conversationId]: userIds.filter((id) => id !== userId) });
    }
  }

  connection.onEvent('conversation:typing', ({ conversationId, userId }) => {
    const userIds = store.getState()[conversationId] ?? [];
    if (!userIds.includes(userId)) {
      store.setState({ [conversationId]: [...userIds, userId] });
    }
    const timerKey = `${conversationId}:${userId}`;
    expiryTimers.get(timerKey)?.();
    expiryTimers.set(
      timerKey,
      scope.setTimeout(() => removeTypingUser(conversationId, userId), TYPING_TIMEOUT_MS),
    );
  });

  connection.onEvent('messages:changed', (messages) => {
    messages.forEach((message) => removeTypingUser(message.conversationId, message.senderId));
  });

  return {
    store,
    reportTyping(conversationId) {
      const now = adapters.clock.now();
      if (now - (reportTimes.get(conversationId) ?? -Infinity) >= REPORT_INTERVAL_MS) {
        reportTimes.set(conversationId, now);
        scope.runInBackground(connection.sendEvent('conversation:typing', { conversationId }));
      }
    },
  };
}
