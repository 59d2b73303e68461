import type { Message } from '@tern/protocol';

/** Merges by seq, keeping the higher `changeVersion`. Unchanged messages keep their identity, so their rows do not re-render. */
export function mergeMessages(currentMessages: Message[], incomingMessages: Message[]): Message[] {
  if (incomingMessages.length === 0) {
    return currentMessages;
  }

  // A timeline can hold thousands of messages, so only the range that `incomingMessages` spans is sorted.
  const incomingSeqs = incomingMessages.map((message) => message.seq);
  const minSeq = Math.min(...incomingSeqs);
  const maxSeq = Math.max(...incomingSeqs);
  const earlierMessages = currentMessages.filter((message) => message.seq < minSeq);
  const laterMessages = currentMessages.filter((message) => message.seq > maxSeq);
  const messagesInRange = currentMessages.slice(earlierMessages.length, currentMessages.length - laterMessages.length);

  const messagesBySeq = new Map(messagesInRange.map((message) => [message.seq, message]));
  for (const message of incomingMessages) {
    if (message.changeVersion > (messagesBySeq.get(message.seq)?.changeVersion ?? 0)) {
      messagesBySeq.set(message.seq, message);
    }
  }
  const mergedMessages = Array.from(messagesBySeq.values()).sort((first, second) => first.seq - second.seq);
  return earlierMessages.concat(mergedMessages, laterMessages);
}
