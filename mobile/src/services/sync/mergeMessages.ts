import type { Message } from '@tern/protocol';

/** Merges by seq, keeping the higher `changeVersion`. Unchanged messages keep their identity, so their rows do not re-render. */
export function mergeMessages(currentMessages: Message[], incomingMessages: Message[]): Message[] {
  if (incomingMessages.length === 0) {
    return currentMessages;
  }
  const messagesBySeq = new Map(currentMessages.map((message) => [message.seq, message]));
  for (const message of incomingMessages) {
    if (message.changeVersion > (messagesBySeq.get(message.seq)?.changeVersion ?? 0)) {
      messagesBySeq.set(message.seq, message);
    }
  }
  return Array.from(messagesBySeq.values()).sort((first, second) => first.seq - second.seq);
}
