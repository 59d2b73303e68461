import { ApiError, getTranslationSearchText, type Message, type Translation } from '@tern/protocol';
import { eq } from 'drizzle-orm';

import { conversations } from '../../database/schema/conversations';
import { translations } from '../../database/schema/translations';
import type { ServiceContext } from '../context';
import { findVisibleMessage } from '../messages/selectMessages';

interface StoreTranslationInput {
  userId: string;
  /** The message as it was when its text went to the translator. */
  message: Message;
  targetLanguage: string;
  translation: Translation;
}

/** Throws `not_found`, and stores nothing, if the message was recalled, edited or deleted for the user meanwhile. */
export async function storeTranslation(
  { database, clock }: ServiceContext,
  { userId, message, targetLanguage, translation }: StoreTranslationInput,
): Promise<void> {
  const { conversationId, seq } = message;
  await database.transaction(async (transaction) => {
    // The share lock orders this transaction before or after every one that holds `lockConversation`.
    await transaction
      .select({ id: conversations.id })
      .from(conversations)
      .where(eq(conversations.id, conversationId))
      .for('share');
    const currentMessage = await findVisibleMessage(transaction, { conversationId, userId }, seq);
    if (currentMessage?.body !== message.body) {
      throw new ApiError('not_found', `messageId ${message.id} changed while it was being translated`);
    }

    const searchText = getTranslationSearchText(message, translation);
    await transaction
      .insert(translations)
      .values({ conversationId, seq, targetLanguage, ...translation, searchText, createdAt: clock.now() })
      .onConflictDoNothing();
  });
}
