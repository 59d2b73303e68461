import {
  buildAttachment,
  createImage,
  downloadAttachment,
  fetchAsClient,
  listStoredFiles,
  sendAttachment,
  sendChunk,
  uploadAttachment,
  uploadBytes,
} from '@tern/dev/server/testing/attachments';
import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { FILE_MAX_BYTES, VOICE_MAX_BYTES } from '@tern/protocol';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { UPLOAD_LIFETIME_MS } from './startUpload';
import { fileDeletions } from '../../database/schema/attachments';

const server = await startSuiteServer({ environment: { LOG_LEVEL: 'silent' } });
const { sender, recipient, conversationId } = await createDirectConversation(server);
const content = Buffer.from('hello');

let initialFiles: string[];

async function expireUploads() {
  server.clock.advanceSeconds(UPLOAD_LIFETIME_MS / 1000);
  await server.runWorkers();
}

async function startUpload() {
  const attachment = buildAttachment({ sizeBytes: content.length });
  await sender.callRoute('POST /uploads', attachment);
  return attachment;
}

function finalizeUpload(attachmentId: string, client = sender) {
  return client.sendRequest('POST /attachments', { attachmentId });
}

beforeEach(async () => {
  await expireUploads();
  initialFiles = await listStoredFiles(server);
});

afterEach(() => vi.restoreAllMocks());

describe('an interrupted upload', () => {
  let attachment: Awaited<ReturnType<typeof startUpload>>;

  beforeEach(async () => {
    attachment = await startUpload();
    await sendChunk(sender, attachment.id, 0, content.subarray(0, 2));
  });

  it('reports its offset when started again', async () => {
    expect(await sender.callRoute('POST /uploads', attachment)).toEqual({ offset: 2 });
  });

  it('reports its offset to a tus HEAD request', async () => {
    const response = await fetchAsClient(sender, `/uploads/${attachment.id}`, {
      method: 'HEAD',
      headers: { 'Tus-Resumable': '1.0.0' },
    });

    expect(response.headers.get('Upload-Offset')).toBe('2');
  });

  it('continues from its offset', async () => {
    await sendChunk(sender, attachment.id, 2, content.subarray(2));
    await finalizeUpload(attachment.id);

    expect(await (await downloadAttachment(sender, attachment.id)).text()).toBe('hello');
  });

  it('refuses a chunk at another offset', async () => {
    const response = await sendChunk(sender, attachment.id, 0, content);

    expect(await response.json()).toMatchObject({ code: 'upload_offset_conflict' });
  });

  it('refuses more bytes than it declared', async () => {
    const response = await sendChunk(sender, attachment.id, 2, content);

    expect(await response.json()).toMatchObject({ code: 'invalid_request' });
  });

  it('refuses a chunk from another user', async () => {
    expect((await sendChunk(recipient, attachment.id, 2, content.subarray(2))).status).toBe(404);
  });

  it('cannot be resumed by another user', async () => {
    expect((await recipient.sendRequest('POST /uploads', attachment)).status).toBe(404);
  });

  it('cannot be finalised', async () => {
    expect((await finalizeUpload(attachment.id)).body).toMatchObject({ code: 'upload_offset_conflict' });
  });

  it('cannot be downloaded', async () => {
    expect((await downloadAttachment(sender, attachment.id)).status).toBe(404);
  });

  it('leaves nothing when cancelled', async () => {
    await sender.callRoute(`DELETE /uploads/${attachment.id}`);

    expect(await listStoredFiles(server)).toEqual(initialFiles);
  });

  it('leaves nothing when abandoned', async () => {
    await expireUploads();

    expect(await listStoredFiles(server)).toEqual(initialFiles);
  });
});

it.each(['file', 'photo'] as const)('returns the same %s when finalised again', async (kind) => {
  const attachment = await uploadAttachment(sender, { kind, content: await createImage() });

  expect((await finalizeUpload(attachment.id)).body).toEqual(attachment);
});

it('refuses a chunk for a finalised file', async () => {
  const attachment = await uploadAttachment(sender, { content });

  expect((await sendChunk(sender, attachment.id, 0, content)).status).toBe(409);
});

it('deletes a file that was never sent', async () => {
  await uploadAttachment(sender, { content });

  await expireUploads();

  expect(await listStoredFiles(server)).toEqual(initialFiles);
});

it('keeps a file that was sent', async () => {
  const attachment = await uploadAttachment(sender, { content });
  await sendAttachment(sender, conversationId, attachment);

  await expireUploads();

  expect((await downloadAttachment(recipient, attachment.id)).status).toBe(200);
});

describe.each([
  ['an empty file', { sizeBytes: 0 }, 'file_empty'],
  ['a file over 1 GiB', { sizeBytes: FILE_MAX_BYTES + 1 }, 'file_too_large'],
  [
    'a voice message over 10 MiB',
    { kind: 'voice', durationMs: 1000, sizeBytes: VOICE_MAX_BYTES + 1 },
    'file_too_large',
  ],
  ['a voice message over 60 seconds', { kind: 'voice', durationMs: 60_001 }, 'invalid_request'],
] as const)('%s', (_title, fields, expectedCode) => {
  it(`is refused with ${expectedCode}`, async () => {
    expect((await sender.sendRequest('POST /uploads', buildAttachment(fields))).body).toMatchObject({
      code: expectedCode,
    });
  });

  it('leaves nothing', async () => {
    await sender.sendRequest('POST /uploads', buildAttachment(fields));

    expect(await listStoredFiles(server)).toEqual(initialFiles);
  });
});

describe.each([
  ['text', content],
  ['a truncated JPEG', (await createImage({ width: 900, height: 900 })).subarray(0, 1000)],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
])('%s sent as a photo', (_title, image) => {
  it('is refused with image_invalid', async () => {
    const response = await finalizeUpload(await uploadBytes(sender, { kind: 'photo', content: image }));

    expect(response.body).toMatchObject({ code: 'image_invalid' });
  });

  it('leaves nothing', async () => {
    await finalizeUpload(await uploadBytes(sender, { kind: 'photo', content: image }));

    expect(await listStoredFiles(server)).toEqual(initialFiles);
  });
});

describe('a storage error while writing a thumbnail', () => {
  async function finalizeWithFullDisk() {
    const { fileStorage } = server.context;
    const { writeFile } = fileStorage;
    vi.spyOn(fileStorage, 'writeFile').mockImplementationOnce(writeFile).mockRejectedValueOnce(new Error('ENOSPC'));
    return finalizeUpload(await uploadBytes(sender, { kind: 'photo', content: await createImage() }));
  }

  it('is reported as storage_unavailable', async () => {
    expect((await finalizeWithFullDisk()).body).toMatchObject({ code: 'storage_unavailable' });
  });

  it('leaves nothing', async () => {
    await finalizeWithFullDisk();

    expect(await listStoredFiles(server)).toEqual(initialFiles);
  });
});

describe('a storage error while writing a chunk', () => {
  async function sendChunkToFullDisk() {
    vi.spyOn(server.context.fileStorage.uploadStore, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
    return sendChunk(sender, (await startUpload()).id, 0, content);
  }

  it('is reported as storage_unavailable', async () => {
    expect(await (await sendChunkToFullDisk()).json()).toMatchObject({ code: 'storage_unavailable' });
  });

  it('leaves nothing unless the upload is resumed', async () => {
    await sendChunkToFullDisk();

    await expireUploads();

    expect(await listStoredFiles(server)).toEqual(initialFiles);
  });
});

it('deletes the bytes after a storage outage', async () => {
  await uploadAttachment(sender, { content });
  const deleteFile = vi.spyOn(server.context.fileStorage, 'deleteFile').mockRejectedValue(new Error('EIO'));
  await expireUploads();
  deleteFile.mockRestore();

  await server.runWorkers();

  expect(await listStoredFiles(server)).toEqual(initialFiles);
});

it('deletes the files that are queued after an undeletable one', async () => {
  await Promise.all([uploadAttachment(sender, { content }), uploadAttachment(sender, { content })]);
  const { database, fileStorage } = server.context;
  const { deleteFile } = fileStorage;
  let undeletableKey: string | undefined;
  vi.spyOn(fileStorage, 'deleteFile').mockImplementation((key) => {
    undeletableKey ??= key;
    return key === undeletableKey ? Promise.reject(new Error('EACCES')) : deleteFile(key);
  });

  await expect.poll(() => expireUploads().then(() => database.$count(fileDeletions))).toBe(1);
});
