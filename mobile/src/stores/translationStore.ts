import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DisplayedMessage } from '@/database/outbox';
import type { CachedTranslation } from '@/database/translations';

export interface TranslationState {
  /** For each open conversation whose cache has been read, its translations by `getTranslationKey`. */
  conversations: Record<string, Record<string, CachedTranslation>>;
  /** The messages whose translation the user is waiting for. */
  pendingMessageIds: string[];
}

export type TranslationStore = StoreApi<TranslationState>;

export function createTranslationStore(): TranslationStore {
  return createStore<TranslationState>(() => ({ conversations: {}, pendingMessageIds: [] }));
}

export function getTranslationKey(messageId: string, targetLanguage: string): string {
  return `${messageId}:${targetLanguage}`;
}

/** Returns undefined once the message has been edited or recalled. */
export function selectTranslation(
  state: TranslationState,
  message: DisplayedMessage,
  targetLanguage: string,
): CachedTranslation | undefined {
  const translation = state.conversations[message.conversationId]?.[getTranslationKey(message.id, targetLanguage)];
  return translation?.sourceBody === message.body ? translation : undefined;
}
