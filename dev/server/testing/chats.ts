import type {
  ClearHistoryRequest,
  ConversationSettingsUpdate,
  Message,
  SearchPage,
  SearchRequest,
  Translation,
} from '@tern/protocol';

import type { TestClient } from './TestClient';

export function updateSettings(
  client: TestClient,
  conversationId: string,
  update: ConversationSettingsUpdate,
): Promise<unknown> {
  return client.callRoute(`PATCH /conversations/${conversationId}/settings`, update);
}

/** Clears the history up to and including `message`. */
export function clearHistoryThrough(
  client: TestClient,
  { conversationId, seq }: Pick<Message, 'conversationId' | 'seq'>,
  fields: Partial<ClearHistoryRequest> = {},
): Promise<unknown> {
  return client.callRoute(`POST /conversations/${conversationId}/clear`, { throughSeq: seq, ...fields });
}

export function translateMessage(client: TestClient, message: Message, target = 'en'): Promise<Translation> {
  return client.callRoute('POST /translate', { messageId: message.id, target });
}

export function searchMessages(
  client: TestClient,
  query: string,
  fields: Partial<SearchRequest> = {},
): Promise<SearchPage> {
  return client.callRoute('POST /search', { query, ...fields });
}
