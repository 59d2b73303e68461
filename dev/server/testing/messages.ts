import type { CatchUpResponse, Message, MessageReference, SyncVersions } from '@tern/protocol';

import type { TestClient } from './TestClient';

export function recallMessage(user: TestClient, { conversationId, seq }: MessageReference): Promise<null> {
  return user.callEvent('message:recall', { conversationId, seq });
}

export function editMessage(user: TestClient, { conversationId, seq }: MessageReference, body: string): Promise<null> {
  return user.callEvent('message:edit', { conversationId, seq, body });
}

export function setReaction(
  user: TestClient,
  { conversationId, seq }: MessageReference,
  emoji: string | null,
): Promise<null> {
  return user.callEvent('message:react', { conversationId, seq, emoji });
}

export function sendReply(user: TestClient, { conversationId, seq }: MessageReference, body: string): Promise<Message> {
  return user.sendMessage(conversationId, { kind: 'text', body, details: { replyToSeq: seq } });
}

export function deleteMessage(
  user: TestClient,
  { conversationId, seq }: MessageReference,
  versions: SyncVersions | null = null,
): Promise<CatchUpResponse> {
  return user.callRoute(`POST /conversations/${conversationId}/catch-up`, { versions, deletedSeqs: [seq] });
}

export function fetchMessage(user: TestClient, { conversationId, seq }: MessageReference): Promise<Message | null> {
  return user.callRoute(`GET /conversations/${conversationId}/messages/${seq}`);
}
