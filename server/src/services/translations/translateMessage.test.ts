import { clearHistoryThrough, translateMessage } from '@tern/dev/server/testing/chats';
import { createDirectConversation, createUser } from '@tern/dev/server/testing/fixtures';
import { sendRequest } from '@tern/dev/server/testing/sendRequest';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import { formatMention, type Message } from '@tern/protocol';
import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { translations } from '../../database/schema/translations';

const SPANISH_TEXT = '¿Nos vemos a las ocho en la plaza?';

const server = await startSuiteServer();
const serverWithoutTranslator = await startSuiteServer({ dependencies: { translator: null } });

let sender: TestClient;
let recipient: TestClient;
let conversationId: string;
let message: Message;

beforeEach(async () => {
  ({ sender, recipient, conversationId } = await createDirectConversation(server));
  await sender.callRoute('PATCH /account', { preferredLanguage: 'es' });
  message = await sender.sendText(conversationId, SPANISH_TEXT);
  server.translator.requestedTexts.length = 0;
});

afterEach(() => vi.restoreAllMocks());

function countCachedTranslations() {
  return server.context.database.$count(translations, eq(translations.conversationId, conversationId));
}

function requestTranslation(client: TestClient) {
  return client.sendRequest('POST /translate', { messageId: message.id, target: 'en' });
}

it('returns the translation with its source language', async () => {
  expect(await translateMessage(recipient, message)).toEqual({ sourceLanguage: 'es', text: `[es→en] ${SPANISH_TEXT}` });
});

it('asks the translator once for all members and regional tags', async () => {
  await translateMessage(recipient, message, 'en-US');
  await translateMessage(sender, message, 'en');

  expect(server.translator.requestedTexts).toEqual([SPANISH_TEXT]);
});

it('caches each target language separately', async () => {
  await translateMessage(recipient, message, 'en');

  expect((await translateMessage(recipient, message, 'de')).text).toBe(`[es→de] ${SPANISH_TEXT}`);
});

it('returns no text for a message in the target language', async () => {
  expect(await translateMessage(recipient, message, 'es-MX')).toEqual({ sourceLanguage: 'es', text: null });
});

it('does not ask the translator about a message without words', async () => {
  await translateMessage(recipient, await sender.sendText(conversationId, '👍 https://example.org'));

  expect(server.translator.requestedTexts).toEqual([]);
});

it('keeps link targets from the translator', async () => {
  const mention = formatMention({ userId: recipient.userId, name: 'Bob' });
  const content = { kind: 'richtext', body: `${mention} mira https://example.org/plan` };
  vi.spyOn(server.translator, 'translateText').mockImplementation((text) =>
    Promise.resolve({ sourceLanguage: 'es', text: text.toUpperCase() }),
  );

  const { text } = await translateMessage(recipient, await sender.sendMessage(conversationId, content));

  expect(text).toBe(`${mention} MIRA https://example.org/plan`);
});

it('hides a cached translation from a non-member', async () => {
  await translateMessage(recipient, message);

  expect(await requestTranslation(await createUser(server))).toMatchObject({ status: 404 });
});

it('answers translation_failed when the translator fails', async () => {
  vi.spyOn(server.translator, 'translateText').mockRejectedValueOnce(new Error('Timeout'));

  expect(await requestTranslation(recipient)).toMatchObject({ status: 503, body: { code: 'translation_failed' } });
});

it('does not cache a failure', async () => {
  vi.spyOn(server.translator, 'translateText').mockRejectedValueOnce(new Error('Timeout'));
  await requestTranslation(recipient);

  expect((await translateMessage(recipient, message)).text).toBe(`[es→en] ${SPANISH_TEXT}`);
});

it('keeps a translation that another member still reads after a clear', async () => {
  await translateMessage(recipient, message);

  await clearHistoryThrough(sender, message);

  expect(await countCachedTranslations()).toBe(1);
});

it('reports in the capabilities that no translator is configured', async () => {
  expect(await sendRequest(serverWithoutTranslator.url, 'GET /capabilities')).toMatchObject({
    body: { translation: false },
  });
});

describe.each<[string, () => Promise<unknown>]>([
  ['a recall', () => sender.callEvent('message:recall', message)],
  ['an edit', () => sender.callEvent('message:edit', { ...message, body: '¿Nos vemos a las nueve?' })],
  ['a clear', () => clearHistoryThrough(recipient, message)],
  [
    'delete for me',
    () =>
      recipient.callRoute(`POST /conversations/${conversationId}/catch-up`, {
        versions: null,
        deletedSeqs: [message.seq],
      }),
  ],
])('%s', (_name, changeMessage) => {
  it('deletes the cached translation', async () => {
    await translateMessage(recipient, message);

    await changeMessage();

    expect(await countCachedTranslations()).toBe(0);
  });

  it('discards a translation in flight', async () => {
    vi.spyOn(server.translator, 'translateText').mockImplementation(async () => {
      await changeMessage();
      return { sourceLanguage: 'es', text: 'Shall we meet at eight?' };
    });

    const { status } = await requestTranslation(recipient);

    expect({ status, cachedCount: await countCachedTranslations() }).toEqual({ status: 404, cachedCount: 0 });
  });
});
