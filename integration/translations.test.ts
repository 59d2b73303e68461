import { clearHistoryThrough } from '@tern/dev/server/testing/chats';
import { createDirectConversation, type DirectConversation } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { Message } from '@tern/protocol';
import { beforeEach, describe, expect, it } from 'vitest';

import { selectTranslations } from '@/database/translations';
import { NetworkError } from '@/services/api/NetworkError';
import { selectTranslation } from '@/stores/translationStore';

import { startDevice, type SimulatedDevice } from './support/SimulatedDevice';

const server = await startSuiteServer();

let chat: DirectConversation;
let message: Message;
let device: SimulatedDevice;

async function openConversation() {
  device.session.translations.openConversation(chat.conversationId);
  await device.session.scope.waitUntilIdle();
}

async function getCachedTranslations() {
  await device.session.scope.waitUntilIdle();
  return device.session.database.read((connection) => selectTranslations(connection, chat.conversationId));
}

function showTranslation() {
  return device.session.translations.showTranslation(message, 'en');
}

beforeEach(async () => {
  chat = await createDirectConversation(server);
  message = await chat.sender.sendText(chat.conversationId, '¿Nos vemos a las ocho en la plaza?');
  device = await startDevice(chat.recipient);
  await openConversation();
});

it('shows a cached translation offline after a restart', async () => {
  await showTranslation();
  device.setOnline(false);
  await device.restartApp();
  await openConversation();

  expect(await showTranslation()).toMatchObject({ text: `[es→en] ${message.body}` });
});

it('rejects offline without a cached translation', async () => {
  device.setOnline(false);

  await expect(showTranslation()).rejects.toThrow(NetworkError);
});

it('keeps a translation after a reaction', async () => {
  await showTranslation();

  await chat.sender.callEvent('message:react', { ...message, emoji: '👍' });
  await device.session.sync.catchUp(chat.conversationId);

  expect(await getCachedTranslations()).toHaveLength(1);
});

it('keeps showing a translation when a second screen of the conversation closes', async () => {
  const { translations } = device.session;
  await showTranslation();
  const closeSecondScreen = translations.openConversation(chat.conversationId);

  closeSecondScreen();

  expect(selectTranslation(translations.store.getState(), message, 'en')).toMatchObject({ visibility: 'shown' });
});

it('skips queued translations that were cancelled', async () => {
  const messages = await chat.sender.sendNumberedTexts(chat.conversationId, 10);
  await device.session.sync.catchUp(chat.conversationId);

  const cancellations = messages.map((queued) => device.session.translations.queueTranslation(queued, 'en'));
  cancellations.slice(4).forEach((cancelTranslation) => cancelTranslation());

  expect(await getCachedTranslations()).toHaveLength(4);
});

describe.each<[string, () => Promise<unknown>]>([
  ['a recall', () => chat.sender.callEvent('message:recall', message)],
  ['an edit', () => chat.sender.callEvent('message:edit', { ...message, body: '¿Nos vemos a las nueve?' })],
  ['a clear', () => clearHistoryThrough(chat.recipient, message)],
  [
    'delete for me',
    () =>
      chat.recipient.callRoute(`POST /conversations/${chat.conversationId}/catch-up`, {
        versions: null,
        deletedSeqs: [message.seq],
      }),
  ],
])('%s', (_name, changeMessage) => {
  async function syncChange() {
    await changeMessage();
    await device.session.sync.catchUp(chat.conversationId);
  }

  it('deletes the translation from the phone', async () => {
    await showTranslation();

    await syncChange();

    expect(await getCachedTranslations()).toEqual([]);
  });

  it('keeps a translation in flight off the phone', async () => {
    device.session.http.interceptors.response.use(async (response) => {
      if (response.config.url === '/translate') {
        await syncChange();
      }
      return response;
    });

    await showTranslation();

    expect(await getCachedTranslations()).toEqual([]);
  });
});
