import {
  createSearchPage,
  getSearchTerms,
  SEARCH_FIELDS_BY_SCOPE,
  SEARCH_PAGE_SIZE,
  type Message,
  type SearchPage,
  type SearchRequest,
} from '@tern/protocol';

import type { SqliteConnection } from '@/adapters/Sqlite';

const COLUMNS_BY_FIELD = { text: 'messages.search_text', fileName: 'messages.search_file_name' };

/** Answers like `POST /search`, from the cached messages and their translations into `targetLanguage`. */
export async function searchCachedMessages(
  connection: SqliteConnection,
  { query, scope, conversationId, cursor }: SearchRequest,
  targetLanguage: string | undefined,
): Promise<SearchPage> {
  const terms = getSearchTerms(query);
  const fields = SEARCH_FIELDS_BY_SCOPE[scope];
  const filterParameters = [targetLanguage, conversationId, cursor?.createdAt, cursor?.conversationId, cursor?.seq];

  function matchTerms(column: string): string {
    return terms.map((_term, index) => `instr(${column}, ?${filterParameters.length + index + 1})`).join(' AND ');
  }
  const isOriginalMatch = fields.map((field) => matchTerms(COLUMNS_BY_FIELD[field])).join(' OR ');
  const isTranslationMatch = fields.includes('text') ? matchTerms('translations.search_text') : 'false';

  const rows = await connection.selectRows<{ data: string; translatedText: string | null }>(
    `SELECT messages.data, iif(${isOriginalMatch}, NULL, translations.data ->> 'text') AS translatedText
     FROM messages LEFT JOIN translations
       ON translations.conversation_id = messages.conversation_id AND translations.seq = messages.seq
       AND target_language = ?1
     WHERE (${isOriginalMatch} OR ${isTranslationMatch})
       AND (?2 IS NULL OR messages.conversation_id = ?2)
       AND (?3 IS NULL OR (messages.data ->> 'createdAt', messages.conversation_id, messages.seq) < (?3, ?4, ?5))
     ORDER BY messages.data ->> 'createdAt' DESC, messages.conversation_id DESC, messages.seq DESC
     LIMIT ${SEARCH_PAGE_SIZE + 1}`,
    [...filterParameters.map((parameter) => parameter ?? null), ...terms],
  );
  return createSearchPage(
    rows.map(({ data, translatedText }) => ({ message: JSON.parse(data) as Message, translatedText })),
  );
}
