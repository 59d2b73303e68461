import { z } from 'zod';

import { idSchema } from './primitives';
import { languageTagSchema } from './users';

/** The BCP 47 tag of text whose language is unknown. */
export const UNDETERMINED_LANGUAGE = 'und';

export const translationRequestSchema = z.object({ messageId: idSchema, target: languageTagSchema });
export type TranslationRequest = z.infer<typeof translationRequestSchema>;

export const translationSchema = z.object({
  sourceLanguage: z.string(),
  /** Null when the original is already in the target language, or has no words. */
  text: z.string().nullable(),
});
export type Translation = z.infer<typeof translationSchema>;

/** Reduces a BCP 47 tag to what distinguishes translations: the language code, plus the script for Chinese. */
export function normalizeLanguageTag(languageTag: string): string {
  const [languageCode = languageTag] = languageTag.split('-');
  if (languageCode === 'zh') {
    return /^zh-(Hant|TW|HK|MO)/i.test(languageTag) ? 'zh-Hant' : 'zh-Hans';
  }
  return languageCode;
}

export function hasLetters(text: string): boolean {
  return /\p{L}/u.test(text);
}
