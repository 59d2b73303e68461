import { z } from 'zod';

import { messageSchema, type Message } from './messages';
import { counterSchema, idSchema, requestTimestampSchema } from './primitives';
import { getPlainText } from './richText';
import { createNameSchema, foldForSearch, normalizeName } from './text';
import type { Translation } from './translations';

export const SEARCH_QUERY_MAX_LENGTH = 200;
export const SEARCH_PAGE_SIZE = 30;

/** Returns the form in which search stores and compares text: one line, without case or accents. */
export function toSearchText(text: string): string {
  return normalizeName(foldForSearch(text));
}

/** A text matches if it contains every term, in any order, also inside a word. */
export function getSearchTerms(query: string): string[] {
  return Array.from(new Set(toSearchText(query).split(' '))).filter(Boolean);
}

export function containsTerms(searchText: string, terms: string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}

export interface SearchFields {
  text: string;
  fileName: string;
}

export function getSearchFields(message: Pick<Message, 'kind' | 'body' | 'details'>): SearchFields {
  const fileName = message.kind === 'file' ? message.details?.attachment?.fileName : undefined;
  return {
    text: toSearchText(getPlainText(message)),
    fileName: fileName ? toSearchText(fileName) : '',
  };
}

/** A translation has the markup of its message's kind. */
export function getTranslationSearchText({ kind }: Pick<Message, 'kind'>, { text }: Translation): string {
  return toSearchText(getPlainText({ kind, body: text ?? '' }));
}

const searchScopeSchema = z.enum(['messages', 'files', 'all']);
export type SearchScope = z.infer<typeof searchScopeSchema>;

/** A scope that has `text` also matches translations into the user's language. */
export const SEARCH_FIELDS_BY_SCOPE: Record<SearchScope, (keyof SearchFields)[]> = {
  messages: ['text'],
  files: ['fileName'],
  all: ['text', 'fileName'],
};

/** The fields of the previous page's last message. Hits are sorted by them, descending. */
const searchCursorSchema = z.object({
  createdAt: requestTimestampSchema,
  conversationId: idSchema,
  seq: counterSchema,
});
export type SearchCursor = z.infer<typeof searchCursorSchema>;

export const searchRequestSchema = z.object({
  query: createNameSchema(SEARCH_QUERY_MAX_LENGTH).refine(
    (query) => getSearchTerms(query).length > 0,
    'must have a visible character',
  ),
  scope: searchScopeSchema.default('all'),
  conversationId: idSchema.optional(),
  cursor: searchCursorSchema.optional(),
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

const searchHitSchema = z.object({
  message: messageSchema,
  /** Set when only the message's translation matches. */
  translatedText: z.string().nullable(),
});
export type SearchHit = z.infer<typeof searchHitSchema>;

export const searchPageSchema = z.object({ hits: z.array(searchHitSchema), hasMoreHits: z.boolean() });
export type SearchPage = z.infer<typeof searchPageSchema>;

/** `hits` must be sorted, and include the first hit after the page if there is one. */
export function createSearchPage(hits: SearchHit[]): SearchPage {
  return { hits: hits.slice(0, SEARCH_PAGE_SIZE), hasMoreHits: hits.length > SEARCH_PAGE_SIZE };
}
