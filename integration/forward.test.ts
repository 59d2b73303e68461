import { randomUUID } from 'node:crypto';

import {
  downloadAttachment,
  sendAttachment,
  uploadAttachment,
  uploadPhoto,
} from '@tern/dev/server/testing/attachments';
import { createDirectConversation, openDirectConversation } from '@tern/dev/server/testing/fixtures';
import { createFriend } from '@tern/dev/server/testing/groups';
import { sendReply } from '@tern/dev/server/testing/messages';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { Message } from '@tern/protocol';
import { expect, it } from 'vitest';

import { forwardContents } from '@/services/chat/forwardContents';
import { getForwardedContents } from '@/utils/getForwardedContents';

import { startDevice } from './support/SimulatedDevice';

const server = await startSuiteServer();
const { sender: author, recipient: forwarder, conversationId } = await createDirectConversation(server);
const recipient = await createFriend(server, forwarder, 'Carol');
const targetId = await openDirectConversation(forwarder, recipient);

/** Returns the copy as `recipient` sees it. */
async function forwardMessage(message: Message) {
  const device = await startDevice(forwarder);
  await forwardContents(device.session, targetId, getForwardedContents([message]));
  await device.waitUntilSynced();
  return (await recipient.getConversation(targetId)).lastMessage;
}

it('leaves the quote behind', async () => {
  const reply = await sendReply(author, await author.sendText(conversationId, 'When?'), 'At eight');

  expect((await forwardMessage(reply))?.details).toEqual({ isForwarded: true });
});

it.each([
  ['photo', () => uploadPhoto(author)],
  ['voice', () => uploadAttachment(author, { kind: 'voice', content: Buffer.from('audio'), durationMs: 2000 })],
  ['file', () => uploadAttachment(author, { content: Buffer.from('document') })],
])('lets the recipient download a forwarded %s', async (_kind, uploadFile) => {
  const attachment = await uploadFile();

  await forwardMessage(await sendAttachment(author, conversationId, attachment));

  expect(await downloadAttachment(recipient, attachment.id)).toHaveProperty('status', 200);
});

it('puts a forwarded photo in a new album', async () => {
  const albumId = randomUUID();
  const message = await sendAttachment(author, conversationId, await uploadPhoto(author), { details: { albumId } });

  expect((await forwardMessage(message))?.details?.albumId).toEqual(expect.not.stringContaining(albumId));
});
