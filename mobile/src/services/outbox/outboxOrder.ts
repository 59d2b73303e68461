import type { OutboxEntry } from '@/database/outbox';

export function isUploading({ status, upload, isUploaded }: OutboxEntry): boolean {
  return status === 'sending' && upload !== undefined && !isUploaded;
}

/** Returns the entries that wait for the upload of an earlier photo or voice message. A file or video delays nothing. */
export function getBlockedEntries(outbox: OutboxEntry[]): Set<OutboxEntry> {
  const blockedConversationIds = new Set<string>();
  const blockedEntries = new Set<OutboxEntry>();
  for (const entry of outbox) {
    const { conversationId, kind } = entry.message;
    if (blockedConversationIds.has(conversationId)) {
      blockedEntries.add(entry);
    } else if (isUploading(entry) && kind !== 'file') {
      blockedConversationIds.add(conversationId);
    }
  }
  return blockedEntries;
}
