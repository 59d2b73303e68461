import { normalizeLanguageTag, type SearchHit } from '@tern/protocol';
import { and, eq, sql } from 'drizzle-orm';

import { matchSearchedMemberships, matchTerms, selectVisibleHits, type SearchQuery } from './searchQuery';
import type { Database } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { users } from '../../database/schema/accounts';
import { memberships } from '../../database/schema/conversations';
import { translations } from '../../database/schema/translations';

/** Searches the cached translations into the user's language. */
export async function findTranslationHits(database: Database, query: SearchQuery): Promise<SearchHit[]> {
  if (!query.fields.includes('text')) {
    return [];
  }
  const { preferredLanguage } = requireRow(
    await database.select({ preferredLanguage: users.preferredLanguage }).from(users).where(eq(users.id, query.userId)),
  );
  const filter = and(
    matchSearchedMemberships(query),
    eq(translations.targetLanguage, normalizeLanguageTag(preferredLanguage)),
    matchTerms(translations.searchText, query.terms),
  );
  const candidates = sql`
    select conversation_id, seq, text as translated_text
    from ${memberships} join ${translations} using (conversation_id) where ${filter}`;
  return selectVisibleHits(database, query, candidates);
}
