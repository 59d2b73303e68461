import { hash, randomBytes } from 'node:crypto';

import { downloadAttachment, sendAttachment, uploadAttachment } from '@tern/dev/server/testing/attachments';
import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { getAttachmentPath } from '@tern/protocol';
import { noop } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { getFileUsage } from '@/stores/fileStore';

import { startDevice, type SimulatedDevice } from './support/SimulatedDevice';

const MEGABYTE = 1_000_000;
const LARGE_CONTENT = randomBytes(20 * MEGABYTE);
const LARGE_CHECKSUM = hash('sha256', LARGE_CONTENT);

const server = await startSuiteServer();

let chat: Awaited<ReturnType<typeof createDirectConversation>>;
let device: SimulatedDevice;

beforeEach(async () => {
  chat = await createDirectConversation(server);
  device = await startDevice(chat.sender);
});

function sendFile(content: Buffer) {
  const file = device.adapters.files.createLocalFile(content);
  return device.session.outbox.sendAttachment(chat.conversationId, { kind: 'file', file });
}

async function receiveFile(content: Buffer = Buffer.from('hello')) {
  const attachment = await uploadAttachment(chat.recipient, { content });
  const { seq } = await sendAttachment(chat.recipient, chat.conversationId, attachment);
  await expect.poll(() => device.getCachedMessages(chat.conversationId)).toHaveLength(seq);
  return attachment;
}

async function getDeliveredChecksum() {
  await expect.poll(() => device.getState().outbox, { timeout: 25_000 }).toEqual([]);
  const { lastMessage } = await chat.recipient.getConversation(chat.conversationId);
  const response = await downloadAttachment(chat.recipient, lastMessage?.details?.attachment?.id ?? '');
  return hash('sha256', Buffer.from(await response.arrayBuffer()));
}

/** Resolves when `byteCount` more bytes have passed and the device has lost its network. */
function goOfflineAfter(byteCount: number) {
  return new Promise<void>((resolve) => {
    device.proxy.setCutInterval(byteCount, () => {
      device.setOnline(false);
      resolve();
    });
  });
}

describe('through a proxy that cuts the connection every 6 MB', () => {
  beforeEach(() => device.proxy.setCutInterval(6 * MEGABYTE));

  it('completes a 20 MB upload', async () => {
    await sendFile(LARGE_CONTENT);

    expect(await getDeliveredChecksum()).toBe(LARGE_CHECKSUM);
    expect(device.proxy.getStatistics().cutCount).toBeGreaterThanOrEqual(3);
  });

  it('completes a 20 MB download', async () => {
    const { uri } = await device.session.transfers.downloadAttachment(await receiveFile(LARGE_CONTENT));

    expect(hash('sha256', device.adapters.files.readContent(uri))).toBe(LARGE_CHECKSUM);
    expect(device.proxy.getStatistics().cutCount).toBeGreaterThanOrEqual(3);
  });
});

// Starting over would pass 30 MB, where the proxy takes the device offline again.
describe('after a restart at 15 of 20 MB', () => {
  it('resumes an upload', async () => {
    await Promise.all([goOfflineAfter(15 * MEGABYTE), sendFile(LARGE_CONTENT)]);

    await device.restartApp();
    device.setOnline(true);

    expect(await getDeliveredChecksum()).toBe(LARGE_CHECKSUM);
  });

  it('resumes a download', async () => {
    const attachment = await receiveFile(LARGE_CONTENT);
    device.session.transfers.downloadAttachment(attachment).catch(noop);
    await goOfflineAfter(15 * MEGABYTE);

    await device.restartApp();
    device.setOnline(true);
    await device.waitUntilSynced();

    const file = device.session.transfers.store.getState().files[getAttachmentPath(attachment.id)];
    expect(file).toMatchObject({ status: 'complete', sizeBytes: LARGE_CONTENT.length });
  });
});

it('deletes the partial file of a cancelled download', async () => {
  const attachment = await receiveFile(LARGE_CONTENT);
  device.session.transfers.downloadAttachment(attachment).catch(noop);
  await goOfflineAfter(5 * MEGABYTE);

  device.session.transfers.cancelTransfer(attachment.id);
  await device.session.scope.waitUntilIdle();

  expect(device.adapters.files.listNames()).toEqual([]);
});

describe('a download that failed on a full phone', () => {
  beforeEach(async () => {
    vi.spyOn(globalThis, 'fetch');
    const { appendBytes } = device.adapters.files;
    vi.spyOn(device.adapters.files, 'appendBytes').mockImplementation(async (name, bytes) => {
      await appendBytes(name, bytes.slice(0, 3));
      throw new Error('ENOSPC');
    });
    await device.session.transfers.downloadAttachment(await receiveFile()).catch(noop);
  });

  afterEach(() => vi.restoreAllMocks());

  it('aborts its request', () => {
    const [, options] = vi.mocked(fetch).mock.lastCall ?? [];

    expect(options?.signal?.aborted).toBe(true);
  });

  it('counts its bytes as clearable', () => {
    const files = Object.values(device.session.transfers.store.getState().files);

    expect(getFileUsage(files).clearableBytes).toBe(3);
  });

  it('is deleted when the cache is cleared', async () => {
    await device.session.transfers.clearCache();

    expect(device.adapters.files.listNames()).toEqual([]);
  });
});

describe('a downloaded file', () => {
  async function downloadFile(options?: { isKept: boolean }) {
    const attachment = await receiveFile();
    await device.session.transfers.downloadAttachment(attachment, options);
    return attachment;
  }

  function recallFirstMessage() {
    return chat.recipient.callEvent('message:recall', { conversationId: chat.conversationId, seq: 1 });
  }

  it('is available offline after a restart', async () => {
    const attachment = await downloadFile();
    device.setOnline(false);
    await device.restartApp();

    const { uri } = await device.session.transfers.downloadAttachment(attachment);

    expect(device.adapters.files.readContent(uri).toString()).toBe('hello');
  });

  it('is deleted by a recall', async () => {
    await downloadFile();

    await recallFirstMessage();

    await expect.poll(device.adapters.files.listNames).toEqual([]);
  });

  it('is deleted by a recall made while the device was offline', async () => {
    await downloadFile();
    device.setOnline(false);
    await recallFirstMessage();

    device.setOnline(true);

    await expect.poll(device.adapters.files.listNames).toEqual([]);
  });

  it('survives a recall while another message has it', async () => {
    await sendAttachment(chat.sender, chat.conversationId, await downloadFile());

    await recallFirstMessage();
    await expect.poll(async () => (await device.getCachedMessages(chat.conversationId))[0]?.recalledAt).toBeDefined();
    await device.waitUntilSynced();

    expect(device.adapters.files.listNames()).toHaveLength(1);
  });

  it('is deleted after a recall when its unsent forward is cancelled', async () => {
    const { outbox } = device.session;
    const attachment = await downloadFile();
    device.setOnline(false);
    const forwardId = await outbox.sendMessage(chat.conversationId, { kind: 'file', details: { attachment } });
    device.adapters.advanceSeconds(15);
    await recallFirstMessage();
    device.setOnline(true);
    await device.waitUntilSynced();

    await outbox.cancelMessage(forwardId);

    await expect.poll(device.adapters.files.listNames).toEqual([]);
  });

  it.each([
    [false, 0],
    [true, 1],
  ])('with isKept %s leaves %i files after clearing the cache', async (isKept, expectedFileCount) => {
    await downloadFile({ isKept });

    await device.session.transfers.clearCache();

    expect(device.adapters.files.listNames()).toHaveLength(expectedFileCount);
  });
});
