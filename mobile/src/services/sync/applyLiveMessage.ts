import type { Conversation, Message } from '@tern/protocol';

/** Returns the conversation as the server sees it after the change whose `changeVersion` is exactly one higher. */
export function applyLiveMessage(conversation: Conversation, message: Message, userId: string): Conversation {
  const { seq, changeVersion } = message;
  if (seq <= conversation.lastSeq) {
    const lastMessage = conversation.lastMessage?.seq === seq ? message : conversation.lastMessage;
    return { ...conversation, changeVersion, lastMessage };
  }

  const extendedConversation = { ...conversation, changeVersion, lastSeq: seq, lastMessage: message };
  if (message.senderId === userId) {
    return { ...extendedConversation, lastReadSeq: seq, unreadCount: 0 };
  }
  return {
    ...extendedConversation,
    unreadCount: conversation.unreadCount + 1,
    peerReadSeq: conversation.peerReadSeq === null ? null : seq,
  };
}
