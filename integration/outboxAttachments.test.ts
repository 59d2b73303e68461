import { createImage } from '@tern/dev/server/testing/attachments';
import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { FILE_MAX_BYTES, type AttachmentKind } from '@tern/protocol';
import { noop } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { startDevice, type SimulatedDevice } from './support/SimulatedDevice';

const server = await startSuiteServer({ environment: { LOG_LEVEL: 'silent' } });
const image = await createImage();

let chat: Awaited<ReturnType<typeof createDirectConversation>>;
let device: SimulatedDevice;

beforeEach(async () => {
  chat = await createDirectConversation(server);
  device = await startDevice(chat.sender);
});

afterEach(() => vi.restoreAllMocks());

function sendAttachment(kind: AttachmentKind, content: Buffer | string = image) {
  const file = device.adapters.files.createLocalFile(content);
  return device.session.outbox.sendAttachment(chat.conversationId, { kind, file });
}

function getStatuses() {
  return device.getState().outbox.map((entry) => entry.status);
}

async function listDeliveredContents() {
  const { messages } = await chat.recipient.catchUp(chat.conversationId);
  return messages.map((message) => message.body ?? message.kind);
}

describe('during a slow upload', () => {
  let finishUpload: () => void = noop;

  beforeEach(() => {
    const { readBytes } = device.adapters.files;
    const uploadDelay = new Promise<void>((resolve) => (finishUpload = resolve));
    vi.spyOn(device.adapters.files, 'readBytes').mockImplementation((...range) =>
      uploadDelay.then(() => readBytes(...range)),
    );
  });

  afterEach(() => finishUpload());

  it('delivers a photo before two later texts', async () => {
    await sendAttachment('photo');
    await device.sendText(chat.conversationId, 'one');
    await device.sendText(chat.conversationId, 'two');
    device.adapters.advanceSeconds(20);

    finishUpload();

    await expect.poll(listDeliveredContents).toEqual(['photo', 'one', 'two']);
  });

  it('delivers a text before an earlier file', async () => {
    await sendAttachment('file');

    await device.sendText(chat.conversationId, 'one');

    await expect.poll(listDeliveredContents).toEqual(['one']);
  });

  it('delivers a waiting text when the photo is cancelled', async () => {
    const photoMessageId = await sendAttachment('photo');
    await device.sendText(chat.conversationId, 'one');
    device.adapters.advanceSeconds(20);

    await device.session.outbox.cancelMessage(photoMessageId);

    await expect.poll(listDeliveredContents).toEqual(['one']);
  });

  it('deletes the message when its transfer is cancelled', async () => {
    await sendAttachment('file');

    device.session.transfers.cancelTransfer(device.getState().outbox[0]?.upload?.id ?? '');
    finishUpload();

    await expect.poll(getStatuses).toEqual([]);
    expect(await listDeliveredContents()).toEqual([]);
  });

  it('keeps the file when the cache is cleared', async () => {
    await sendAttachment('file');

    await device.session.transfers.clearCache();
    finishUpload();

    await expect.poll(listDeliveredContents).toEqual(['file']);
  });
});

describe('offline', () => {
  beforeEach(() => device.setOnline(false));

  it('sends a file whenever the connection returns', async () => {
    await sendAttachment('file');
    device.adapters.advanceSeconds(600);

    device.setOnline(true);

    await expect.poll(listDeliveredContents).toEqual(['file']);
  });

  it('fails a text behind a waiting photo after 15 seconds', async () => {
    await sendAttachment('photo');
    await device.sendText(chat.conversationId, 'one');

    device.adapters.advanceSeconds(15);

    expect(getStatuses()).toEqual(['sending', 'failed']);
  });

  it('deletes the file of a cancelled message', async () => {
    await device.session.outbox.cancelMessage(await sendAttachment('file'));

    expect(device.adapters.files.listNames()).toEqual([]);
  });
});

it('fails a corrupt photo with the reason', async () => {
  await sendAttachment('photo', 'not an image');

  await expect.poll(() => device.getState().outbox).toMatchObject([{ status: 'failed', errorCode: 'image_invalid' }]);
});

describe.each([
  [0, 'file_empty'],
  [FILE_MAX_BYTES + 1, 'file_too_large'],
])('a file of %i bytes', (sizeBytes, expectedCode) => {
  beforeEach(() => void vi.spyOn(device.adapters.files, 'getFileSize').mockReturnValue(sizeBytes));

  it(`is refused with ${expectedCode}`, async () => {
    await expect(sendAttachment('file')).rejects.toMatchObject({ code: expectedCode });
  });

  it('leaves nothing on the phone', async () => {
    await sendAttachment('file').catch(noop);

    expect([...getStatuses(), ...device.adapters.files.listNames()]).toEqual([]);
  });
});

describe('while the server cannot write', () => {
  beforeEach(async () => {
    vi.spyOn(server.context.fileStorage.uploadStore, 'write').mockRejectedValue(new Error('ENOSPC'));
    await sendAttachment('file');
    await vi.waitUntil(
      () => {
        device.adapters.advanceSeconds(1);
        return getStatuses().includes('failed');
      },
      { timeout: 20_000 },
    );
  });

  it('fails the message with the reason', () => {
    expect(device.getState().outbox).toMatchObject([{ errorCode: 'storage_unavailable' }]);
  });

  it('delivers the file on a later retry', async () => {
    vi.restoreAllMocks();

    device.session.outbox.retryFailedMessages();

    await expect.poll(listDeliveredContents).toEqual(['file']);
  });
});
