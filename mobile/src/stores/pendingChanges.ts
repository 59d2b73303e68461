import type { Message } from '@tern/protocol';

/**
 * By message id, the fields that the user's changes are expected to set, with the `changeVersion` that they were
 * made from; null for a deletion. They are never written to the cache.
 */
export type PendingChanges = Record<string, Partial<Message> | null | undefined>;

/** A change stops applying as soon as a later version of its message arrives. */
export function applyPendingChanges(messages: Message[], pendingChanges: PendingChanges): Message[] {
  return messages.flatMap((message) => {
    const change = pendingChanges[message.id];
    if (change === null) {
      return [];
    }
    return change?.changeVersion === message.changeVersion ? { ...message, ...change } : message;
  });
}
