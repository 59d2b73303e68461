import { startMockService } from '@tern/dev/server/testing/startMockService';
import { noop } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createLibreTranslator } from './translator';

function startService(reply: unknown, status = 200) {
  return startMockService((_request, response) => response.status(status).json(reply));
}

const reply = { translatedText: 'Hello', detectedLanguage: { language: 'es', confidence: 90 } };

it('posts the text with the API key', async () => {
  const service = await startService(reply);

  await createLibreTranslator(`${service.url}/libre/`, 'secret').translateText('Hola', 'en');

  const expectedBody = { q: 'Hola', source: 'auto', target: 'en', format: 'text', api_key: 'secret' };
  expect(service.requests).toMatchObject([{ method: 'POST', path: '/libre/translate', body: expectedBody }]);
});

it('returns the translation with its detected language', async () => {
  const service = await startService(reply);

  const result = await createLibreTranslator(service.url).translateText('Hola', 'en');

  expect(result).toEqual({ text: 'Hello', sourceLanguage: 'es' });
});

it('reports a detection with confidence 0 as undetermined', async () => {
  const service = await startService({ translatedText: 'xq', detectedLanguage: { language: 'en', confidence: 0 } });

  const result = await createLibreTranslator(service.url).translateText('xq', 'en');

  expect(result.sourceLanguage).toBe('und');
});

it.each([400, 403, 429, 500])('rejects on status %i', async (status) => {
  const service = await startService({ error: 'Refused' }, status);

  await expect(createLibreTranslator(service.url).translateText('Hola', 'en')).rejects.toThrow(String(status));
});

it('rejects a reply without a translation', async () => {
  const service = await startService({ status: 'ok' });

  await expect(createLibreTranslator(service.url).translateText('Hola', 'en')).rejects.toThrow('translatedText');
});

it('rejects after the timeout', async () => {
  const service = await startMockService(noop);

  await expect(createLibreTranslator(service.url, undefined, 50).translateText('Hola', 'en')).rejects.toThrow(
    'timeout',
  );
});
