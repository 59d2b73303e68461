import { translationSchema, type Translation, type TranslationRequest } from '@tern/protocol';

import type { HttpClient } from './createHttpClient';

export async function fetchTranslation(http: HttpClient, request: TranslationRequest): Promise<Translation> {
  const response = await http.post('/translate', request);
  return translationSchema.parse(response.data);
}
