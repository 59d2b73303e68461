import {
  createImage,
  downloadAttachment,
  fetchAsClient,
  uploadAttachment,
  uploadBytes,
} from '@tern/dev/server/testing/attachments';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { range } from 'es-toolkit';
import { expect, it, vi } from 'vitest';

import { MAX_CONCURRENT_FINALIZATIONS } from './attachments';

const server = await startSuiteServer();
const client = await createUser(server);
const content = Buffer.from('0123456789');
const attachment = await uploadAttachment(client, { content });

function downloadRange(range: string) {
  return fetchAsClient(client, `/attachments/${attachment.id}`, { headers: { Range: range } });
}

it.each([
  ['bytes=2-4', 206, '234'],
  ['bytes=7-', 206, '789'],
  ['bytes=-2', 206, '89'],
  ['bytes=8-99', 206, '89'],
  ['bytes=0-1,5-6', 200, '0123456789'],
  ['nonsense', 200, '0123456789'],
])('answers Range %s with status %i and the bytes %s', async (range, expectedStatus, expectedBody) => {
  const response = await downloadRange(range);

  expect([response.status, await response.text()]).toEqual([expectedStatus, expectedBody]);
});

it('refuses a range past the end', async () => {
  expect((await downloadRange('bytes=10-')).status).toBe(416);
});

it('serves HTML in a form that a browser does not run', async () => {
  const { id } = await uploadAttachment(client, { content, fileName: 'page.html', mimeType: 'text/html' });

  const { headers } = await downloadAttachment(client, id);

  expect(Object.fromEntries(headers)).toMatchObject({
    'x-content-type-options': 'nosniff',
    'content-disposition': expect.stringMatching(/^attachment;/),
  });
});

it.each(['季度报告.pdf', 'résumé 🎉.txt', '../../etc/passwd', 'a "b"; c%20.txt'])(
  'keeps the file name %s',
  async (fileName) => {
    const uploadedAttachment = await uploadAttachment(client, { content, fileName });

    const response = await downloadAttachment(client, uploadedAttachment.id);

    expect([uploadedAttachment.fileName, await response.text()]).toEqual([fileName, '0123456789']);
  },
);

it.each([
  ['Video/MP4; codecs="avc1.42E01E"', 'video/mp4'],
  ['text/plain\r\nX: 1', 'application/octet-stream'],
])('stores the MIME type %j as %s', async (mimeType, expectedMimeType) => {
  expect(await uploadAttachment(client, { content, mimeType })).toMatchObject({ mimeType: expectedMimeType });
});

it('drops a placeholder that would make recipients send a request', async () => {
  const { placeholder } = await uploadAttachment(client, { content, placeholder: `${server.url}/pixel.png` });

  expect(placeholder).toBeUndefined();
});

it('has no thumbnail for a document', async () => {
  expect((await downloadAttachment(client, attachment.id, 'thumbnail')).status).toBe(404);
});

it('limits the photo uploads that concurrent requests read into memory', async () => {
  const attachmentId = await uploadBytes(client, {
    kind: 'photo',
    content: await createImage({ width: 2000, height: 2000 }),
  });
  const readRange = vi.spyOn(server.context.fileStorage, 'readRange');

  await Promise.all(range(30).map(() => client.sendRequest('POST /attachments', { attachmentId })));

  expect(readRange.mock.calls.length).toBeLessThanOrEqual(MAX_CONCURRENT_FINALIZATIONS);
});
