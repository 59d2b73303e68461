import { hasLetters, hasUserContent } from '@tern/protocol';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/SessionContext';
import type { DisplayedMessage } from '@/database/outbox';
import type { CachedTranslation } from '@/database/translations';
import { useChatState } from '@/hooks/chats/useChatState';
import { selectConversation } from '@/stores/chatSelectors';
import { selectTranslation } from '@/stores/translationStore';

import { useTargetLanguage } from './useTargetLanguage';

export interface MessageTranslationState {
  /** Undefined if the message cannot be translated. */
  targetLanguage: string | undefined;
  /** The translation that shows under the original, if any. */
  translation: CachedTranslation | undefined;
  /** Whether the translation, or the label that announces it, takes space under the original. */
  isVisible: boolean;
  needsAutoTranslation: boolean;
}

function isTranslatable(message: DisplayedMessage): boolean {
  return message.seq !== undefined && hasUserContent(message) && hasLetters(message.body ?? '');
}

export function useMessageTranslation(message: DisplayedMessage): MessageTranslationState {
  const { credentials, translations } = useSession();
  const userLanguage = useTargetLanguage();
  const targetLanguage = isTranslatable(message) ? userLanguage : undefined;
  const autoTranslates = useChatState((state) => selectConversation(state, message.conversationId)?.autoTranslates);
  const isAutomatic = autoTranslates === true && message.senderId !== credentials.userId;

  const { cached, isCacheLoaded, isPending } = useStore(
    translations.store,
    useShallow((state) => ({
      cached: targetLanguage ? selectTranslation(state, message, targetLanguage) : undefined,
      isCacheLoaded: message.conversationId in state.conversations,
      isPending: targetLanguage !== undefined && state.pendingMessageIds.includes(message.id),
    })),
  );
  const isShown = cached?.visibility === 'shown' || (cached?.visibility === 'automatic' && isAutomatic);
  const translation = isShown && cached.text !== null ? cached : undefined;

  return {
    targetLanguage,
    translation,
    isVisible: translation !== undefined || isPending,
    needsAutoTranslation: isAutomatic && isCacheLoaded && !cached,
  };
}

/** For a message's row, which the list mounts as it comes into view. A reconnect retries a failed request. */
export function useAutoTranslation(message: DisplayedMessage): MessageTranslationState {
  const { connection, translations } = useSession();
  const state = useMessageTranslation(message);
  const { targetLanguage, needsAutoTranslation } = state;
  const shouldRequest = useStore(connection.store, ({ status }) => needsAutoTranslation && status === 'online');
  useEffect(
    () => (shouldRequest && targetLanguage ? translations.queueTranslation(message, targetLanguage) : undefined),
    [message, shouldRequest, targetLanguage, translations],
  );
  return state;
}
