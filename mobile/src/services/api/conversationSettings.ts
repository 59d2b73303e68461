import type { ClearHistoryRequest, ConversationSettingsUpdate } from '@tern/protocol';

import type { HttpClient } from './createHttpClient';

export async function updateConversationSettings(
  http: HttpClient,
  conversationId: string,
  update: ConversationSettingsUpdate,
): Promise<void> {
  await http.patch(`/conversations/${conversationId}/settings`, update);
}

export async function clearConversationHistory(
  http: HttpClient,
  conversationId: string,
  request: ClearHistoryRequest,
): Promise<void> {
  await http.post(`/conversations/${conversationId}/clear`, request);
}
