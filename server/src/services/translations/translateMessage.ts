import {
  ApiError,
  hasUserContent,
  normalizeLanguageTag,
  type Translation,
  type TranslationRequest,
} from '@tern/protocol';
import { and, eq } from 'drizzle-orm';

import { translations } from '../../database/schema/translations';
import type { ServiceContext } from '../context';
import { storeTranslation } from './storeTranslation';
import { translateText } from './translateText';
import { findStoredMessage } from '../messages/findStoredMessage';

/** Translates the text or caption of a message that the user may see, once for each language. */
export async function translateMessage(
  context: ServiceContext,
  userId: string,
  { messageId, target }: TranslationRequest,
): Promise<Translation> {
  const storedMessage = await findStoredMessage(context.database, messageId);
  if (!storedMessage?.viewerIds.includes(userId) || storedMessage.message.recalledAt) {
    throw new ApiError('not_found', `messageId ${messageId} does not exist for userId ${userId}`);
  }
  const { message } = storedMessage;
  const { conversationId, seq, kind, body } = message;
  if (!body || !hasUserContent(message)) {
    throw new ApiError('invalid_request', `messageId ${messageId} of kind ${kind} has no text`);
  }

  const targetLanguage = normalizeLanguageTag(target);
  const [cachedTranslation] = await context.database
    .select({ sourceLanguage: translations.sourceLanguage, text: translations.text })
    .from(translations)
    .where(
      and(
        eq(translations.conversationId, conversationId),
        eq(translations.seq, seq),
        eq(translations.targetLanguage, targetLanguage),
      ),
    );
  if (cachedTranslation) {
    return cachedTranslation;
  }

  const translation = await translateText(context, { userId, text: body, hasMarkup: kind === 'richtext', target });
  await storeTranslation(context, { userId, message, targetLanguage, translation });
  return translation;
}
