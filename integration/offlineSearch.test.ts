import { sendAttachment, uploadAttachment } from '@tern/dev/server/testing/attachments';
import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { createTextContent, type SearchPage, type SearchRequest } from '@tern/protocol';
import { beforeEach, expect, it } from 'vitest';

import { searchMessages } from '@/services/search/searchMessages';

import { startDevice, type SimulatedDevice } from './support/SimulatedDevice';

const server = await startSuiteServer();
const { sender, recipient, conversationId } = await createDirectConversation(server);
const numberedMessages = await sender.sendNumberedTexts(conversationId, 35);
const [translatedMessage] = await Promise.all(
  ['Nos vemos mañana en el café', '我们明天去杭州开会', '50% un**real**'].map((body) =>
    sender.sendMessage(conversationId, createTextContent(body)),
  ),
);
const attachment = await uploadAttachment(sender, { fileName: 'Café.pdf', content: Buffer.from('menu') });
await sendAttachment(sender, conversationId, attachment);

let device: SimulatedDevice;

beforeEach(async () => {
  device = await startDevice(recipient);
  await device.session.translations.showTranslation(translatedMessage, 'en');
});

it.each<[string, Partial<SearchRequest>, number]>([
  ['case and accents', { query: 'CAFE' }, 2],
  ['several words', { query: 'cafe manana' }, 1],
  ['one Chinese character', { query: '会' }, 1],
  ['a wildcard character', { query: '%' }, 1],
  ['text across markup', { query: 'unreal' }, 1],
  ['a translation', { query: 'es→en' }, 1],
  ['a file name', { query: 'cafe', scope: 'files' }, 1],
  ['the first page', { query: 'message', conversationId }, 30],
  ['the second page', { query: 'message', cursor: numberedMessages[5] }, 5],
])('answers like the server for %s', async (_name, fields, expectedHitCount) => {
  const request: SearchRequest = { query: '', scope: 'all', ...fields };
  const serverPage = await recipient.callRoute<SearchPage>('POST /search', request);
  device.setOnline(false);

  const cachedPage = await searchMessages(device.session, request, 'en');

  expect(cachedPage).toEqual({ ...serverPage, isFromCache: true });
  expect(cachedPage.hits).toHaveLength(expectedHitCount);
});

it('does not find a message that was recalled after it was cached', async () => {
  const message = await sender.sendText(conversationId, 'Secret');
  await device.session.sync.catchUp(conversationId);
  await sender.callEvent('message:recall', message);
  await device.session.sync.catchUp(conversationId);
  device.setOnline(false);

  const page = await searchMessages(device.session, { query: 'secret', scope: 'all' }, 'en');

  expect(page).toMatchObject({ hits: [], isFromCache: true });
});
