import { searchPageSchema, type SearchPage, type SearchRequest } from '@tern/protocol';

import type { HttpClient } from './createHttpClient';

export async function fetchSearchPage(http: HttpClient, request: SearchRequest): Promise<SearchPage> {
  const response = await http.post('/search', request);
  return searchPageSchema.parse(response.data);
}
