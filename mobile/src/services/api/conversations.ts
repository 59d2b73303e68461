import {
  catchUpResponseSchema,
  conversationListSchema,
  conversationSchema,
  historyPageSchema,
  messageSchema,
  type CatchUpRequest,
  type CatchUpResponse,
  type Conversation,
  type ConversationList,
  type HistoryPage,
  type Message,
  type MessageReference,
  type PageCursor,
} from '@tern/protocol';

import type { HttpClient } from './createHttpClient';

export async function fetchConversationList(http: HttpClient): Promise<ConversationList> {
  const response = await http.get('/conversations');
  return conversationListSchema.parse(response.data);
}

export async function openDirectConversation(http: HttpClient, userId: string): Promise<Conversation> {
  const response = await http.put(`/conversations/direct/${userId}`);
  return conversationSchema.parse(response.data);
}

export async function fetchCatchUp(
  http: HttpClient,
  conversationId: string,
  request: CatchUpRequest,
): Promise<CatchUpResponse> {
  const response = await http.post(`/conversations/${conversationId}/catch-up`, request);
  return catchUpResponseSchema.parse(response.data);
}

export async function fetchHistoryPage(
  http: HttpClient,
  conversationId: string,
  cursor: PageCursor,
): Promise<HistoryPage> {
  const response = await http.get(`/conversations/${conversationId}/messages`, { params: cursor });
  return historyPageSchema.parse(response.data);
}

/** Null if the message does not exist or the user may not see it. */
export async function fetchMessage(
  http: HttpClient,
  { conversationId, seq }: MessageReference,
): Promise<Message | null> {
  const response = await http.get(`/conversations/${conversationId}/messages/${seq}`);
  return messageSchema.nullable().parse(response.data);
}
