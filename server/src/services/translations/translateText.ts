import {
  ApiError,
  hasLetters,
  normalizeLanguageTag,
  normalizeText,
  UNDETERMINED_LANGUAGE,
  type Translation,
} from '@tern/protocol';

import type { ServiceContext } from '../context';
import { maskLinks, restoreLinks } from './maskLinks';

interface TranslateTextInput {
  /** The user whose rate limit the call counts against. */
  userId: string;
  text: string;
  /** True for the body of a `richtext` message. */
  hasMarkup?: boolean;
  target: string;
}

/** Translates without caching, and keeps links and mentions. Throws `translation_failed` on a refusal or timeout. */
export async function translateText(
  { translator, rateLimiter, logger }: ServiceContext,
  { userId, text, hasMarkup = false, target }: TranslateTextInput,
): Promise<Translation> {
  if (!translator) {
    throw new ApiError('translation_failed', 'TRANSLATOR_URL is not configured');
  }
  const { maskedText, links } = maskLinks(text, hasMarkup);
  if (!hasLetters(maskedText)) {
    return { sourceLanguage: UNDETERMINED_LANGUAGE, text: null };
  }

  await rateLimiter.consumePoints('translations', userId);
  const targetLanguage = normalizeLanguageTag(target);
  const result = await translator.translateText(maskedText, targetLanguage).catch((error: unknown) => {
    logger.warn({ reason: String(error) }, 'Translator request failed');
    throw new ApiError('translation_failed', `The translator failed for target ${targetLanguage}`);
  });

  const sourceLanguage = normalizeLanguageTag(result.sourceLanguage);
  if (sourceLanguage === targetLanguage || result.text === maskedText) {
    return { sourceLanguage, text: null };
  }
  return { sourceLanguage, text: restoreLinks({ maskedText: normalizeText(result.text), links }) };
}
