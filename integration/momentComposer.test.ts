import { createImage } from '@tern/dev/server/testing/attachments';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { listFeed } from '@tern/dev/server/testing/moments';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

import { NetworkError } from '@/services/api/NetworkError';

import { startDevice, type SimulatedDevice } from './support/SimulatedDevice';

const server = await startSuiteServer();

async function createDraft() {
  const author = await createUser(server);
  const device = await startDevice(author);
  const composer = device.session.momentComposer;
  const photo = device.adapters.files.createLocalFile(await createImage(), {
    fileName: 'a.jpg',
    mimeType: 'image/jpeg',
  });
  composer.updateDraft({ text: 'Hello' });
  await composer.addPhotos([photo]);
  return { author, device, composer };
}

async function postWithLostResponse({ session: { http, momentComposer } }: SimulatedDevice) {
  const interceptorId = http.interceptors.response.use((response) => {
    if (response.config.method === 'post' && response.config.url === '/moments') {
      throw new NetworkError('The response was lost');
    }
    return response;
  });
  expect(await momentComposer.postDraft()).toBe(false);
  http.interceptors.response.eject(interceptorId);
}

it('posts a draft that was written before a restart', async () => {
  const { author, device } = await createDraft();
  await device.restartApp();

  await device.session.momentComposer.postDraft();

  expect(await listFeed(author)).toMatchObject([{ text: 'Hello', photos: [{ fileName: 'a.jpg' }] }]);
});

it('posts once when a lost response is followed by a retry', async () => {
  const { author, device, composer } = await createDraft();
  await postWithLostResponse(device);
  const feedBeforeRetry = await listFeed(author);

  expect(await composer.postDraft()).toBe(true);

  expect(await listFeed(author)).toEqual(feedBeforeRetry);
});

it('replaces the post of a lost response when the draft was edited before the retry', async () => {
  const { author, device, composer } = await createDraft();
  await postWithLostResponse(device);
  composer.updateDraft({ visibility: 'self' });

  await composer.postDraft();
  await server.runWorkers();

  expect(await listFeed(author)).toMatchObject([{ audience: { visibility: 'self' }, photos: [{ fileName: 'a.jpg' }] }]);
});

it('clears the draft on reconnecting when only the response was lost', async () => {
  const { device, composer } = await createDraft();
  await postWithLostResponse(device);

  device.setOnline(true);

  await expect.poll(() => composer.store.getState()).toMatchObject({ draft: { text: '' }, error: null });
});

it('posts nothing after the upload was cancelled', async () => {
  const { author, composer } = await createDraft();
  const posting = composer.postDraft();

  composer.cancelPosting();
  await posting;

  expect(await listFeed(author)).toEqual([]);
  expect(composer.store.getState()).toMatchObject({ status: 'editing', draft: { text: 'Hello' } });
});

it('deletes the photos of a discarded draft from the phone', async () => {
  const { device, composer } = await createDraft();

  composer.discardDraft();
  await device.waitUntilSynced();

  expect(device.session.transfers.store.getState().files).toEqual({});
});

it('keeps the uploaded photo of an unposted draft when the cache is cleared', async () => {
  const { device } = await createDraft();
  await postWithLostResponse(device);

  await device.session.transfers.clearCache();

  expect(device.adapters.files.listNames()).toHaveLength(1);
});
