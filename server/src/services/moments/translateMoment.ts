import { normalizeLanguageTag, type MomentTranslationRequest, type Translation } from '@tern/protocol';
import { and, eq, sql } from 'drizzle-orm';

import { momentComments, moments } from '../../database/schema/moments';
import type { ServiceContext } from '../context';
import { requireVisibleComment, requireVisibleMoment, type MomentKey } from './momentAccess';
import { translateText } from '../translations/translateText';

/** Translates a post or one of its comments, and caches the result in that row. */
export async function translateMoment(
  context: ServiceContext,
  key: MomentKey,
  { commentId, target }: MomentTranslationRequest,
): Promise<Translation> {
  const { database } = context;
  const { id, text, translations } = commentId
    ? (await requireVisibleComment(database, key, commentId)).comment
    : await requireVisibleMoment(database, key);
  const targetLanguage = normalizeLanguageTag(target);
  const cachedTranslation = translations[targetLanguage];
  if (cachedTranslation) {
    return cachedTranslation;
  }

  const translation = await translateText(context, { userId: key.viewerId, text, target });

  const table = commentId ? momentComments : moments;
  // Comparing the text skips a post that was deleted during the translation.
  await database
    .update(table)
    .set({ translations: sql`${table.translations} || ${JSON.stringify({ [targetLanguage]: translation })}::jsonb` })
    .where(and(eq(table.id, id), eq(table.text, text)));
  return translation;
}
