import { hasErrorCode, type Translation } from '@tern/protocol';
import { keyBy, omit, without } from 'es-toolkit';
import PQueue from 'p-queue';

import type { DisplayedMessage } from '@/database/outbox';
import { saveTranslation, selectTranslations, type CachedTranslation } from '@/database/translations';
import {
  createTranslationStore,
  getTranslationKey,
  selectTranslation,
  type TranslationStore,
} from '@/stores/translationStore';
import { createReferenceCounter } from '@/utils/createReferenceCounter';

import { fetchTranslation } from '../api/translations';
import type { SessionCore } from '../session/SessionCore';

const AUTOMATIC_CONCURRENCY = 3;

export interface Translations {
  store: TranslationStore;
  /** Loads the conversation's cached translations into the store. The returned function releases them. */
  openConversation: (conversationId: string) => () => void;
  /** Needs the network only if the translation is not cached. */
  showTranslation: (message: DisplayedMessage, targetLanguage: string) => Promise<Translation>;
  hideTranslation: (message: DisplayedMessage, translation: CachedTranslation) => void;
  /** Queues a translation for auto-translate. The returned function cancels it unless it has started. */
  queueTranslation: (message: DisplayedMessage, targetLanguage: string) => () => void;
}

export function createTranslations({ database, http, scope }: SessionCore): Translations {
  const store = createTranslationStore();
  const automaticQueue = new PQueue({ concurrency: AUTOMATIC_CONCURRENCY });
  // A conversation that is reopened during its closing animation has two screens.
  const openConversations = createReferenceCounter();

  function addToStore(conversationId: string, translations: CachedTranslation[]): void {
    if (openConversations.hasReference(conversationId)) {
      const additions = keyBy(translations, (entry) => getTranslationKey(entry.messageId, entry.targetLanguage));
      store.setState(({ conversations }) => ({
        conversations: { ...conversations, [conversationId]: { ...conversations[conversationId], ...additions } },
      }));
    }
  }

  function cacheTranslation(message: DisplayedMessage, translation: CachedTranslation): void {
    addToStore(message.conversationId, [translation]);
    scope.runInBackground(database.write((connection) => saveTranslation(connection, message, translation)));
  }

  async function loadTranslations(conversationId: string): Promise<void> {
    addToStore(conversationId, await database.read((connection) => selectTranslations(connection, conversationId)));
  }

  async function requestTranslation(
    { id: messageId, body: sourceBody = '' }: DisplayedMessage,
    targetLanguage: string,
  ): Promise<CachedTranslation> {
    const translation = await fetchTranslation(http, { messageId, target: targetLanguage });
    return { ...translation, messageId, targetLanguage, sourceBody, visibility: 'automatic' };
  }

  async function requestWithProgress(message: DisplayedMessage, targetLanguage: string): Promise<CachedTranslation> {
    store.setState(({ pendingMessageIds }) => ({ pendingMessageIds: [...pendingMessageIds, message.id] }));
    try {
      return await requestTranslation(message, targetLanguage);
    } finally {
      store.setState(({ pendingMessageIds }) => ({ pendingMessageIds: without(pendingMessageIds, message.id) }));
    }
  }

  async function translateAutomatically(message: DisplayedMessage, targetLanguage: string): Promise<void> {
    try {
      const translation = await requestTranslation(message, targetLanguage);
      // A choice that the user made during the request stays.
      if (!selectTranslation(store.getState(), message, targetLanguage)) {
        cacheTranslation(message, translation);
      }
    } catch (error) {
      // `not_found` means that the message was recalled, edited or deleted during the request.
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    }
  }

  return {
    store,
    openConversation(conversationId) {
      openConversations.addReference(conversationId);
      scope.runInBackground(loadTranslations(conversationId));
      return () => {
        if (openConversations.removeReference(conversationId) === 0) {
          store.setState(({ conversations }) => ({ conversations: omit(conversations, [conversationId]) }));
        }
      };
    },
    async showTranslation(message, targetLanguage) {
      const translation =
        selectTranslation(store.getState(), message, targetLanguage) ??
        (await requestWithProgress(message, targetLanguage));
      cacheTranslation(message, { ...translation, visibility: 'shown' });
      return translation;
    },
    hideTranslation: (message, translation) => cacheTranslation(message, { ...translation, visibility: 'hidden' }),
    queueTranslation(message, targetLanguage) {
      let isCancelled = false;
      scope.runInBackground(
        automaticQueue.add(async () => {
          if (!isCancelled) {
            await translateAutomatically(message, targetLanguage);
          }
        }),
      );
      return () => {
        isCancelled = true;
      };
    },
  };
}
