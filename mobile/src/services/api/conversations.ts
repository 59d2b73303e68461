import {
  catchUpResponseSchema,
  conversationListSchema,
  conversationSchema,
  historyPageSchema,
  type CatchUpRequest,
  type CatchUpResponse,
  type Conversation,
  type ConversationList,
  type HistoryPage,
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
  beforeSeq: number,
): Promise<HistoryPage> {
  const response = await http.get(`/conversations/${conversationId}/messages`, { params: { beforeSeq } });
  return historyPageSchema.parse(response.data);
}
