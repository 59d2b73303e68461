import type { Message } from '@tern/protocol';

/**
 * By message id, the fields that the user's changes are expected to set, with the `changeVersion` that they were
 * made from; null for a deletion. They are never written to the cache.
 */
export type PendingChanges = Record<string, Partial<Message> | null | undefined>;

/** A change stops applying as soon as a later version of its message arrives. */
export function applyPendingChanges(messages: Message[], pendingChanges: PendingChanges): Message[] {
  if (Object.keys(pendingChanges).length === 0) {
    return messages;
  }
  return messages
    .filter((message) => pendingChanges[message.id] !== null)
    .map((message) => {
      const change = pendingChanges[message.id];
      return change?.changeVersion === message.changeVersion ? { ...message, ...change } : message;
    });
}
