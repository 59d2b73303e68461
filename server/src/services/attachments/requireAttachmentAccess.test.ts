import { downloadAttachment, listStoredFiles, sendAttachment, uploadPhoto } from '@tern/dev/server/testing/attachments';
import {
  createDirectConversation,
  createUser,
  makeFriends,
  openDirectConversation,
} from '@tern/dev/server/testing/fixtures';
import { postMoment } from '@tern/dev/server/testing/moments';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await startSuiteServer();

/** Alice sends a photo to Bob, who also has a conversation with a third user. */
async function createSentPhoto() {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const thirdUser = await createUser(server);
  await makeFriends(recipient, thirdUser);
  const otherConversationId = await openDirectConversation(recipient, thirdUser);
  await server.runWorkers();
  const initialFiles = await listStoredFiles(server);
  const attachment = await uploadPhoto(sender);
  const message = await sendAttachment(sender, conversationId, attachment);
  return { sender, recipient, thirdUser, conversationId, otherConversationId, attachment, message, initialFiles };
}

let fixture: Awaited<ReturnType<typeof createSentPhoto>>;

beforeEach(async () => {
  fixture = await createSentPhoto();
});

function recallPhoto() {
  return fixture.sender.callEvent('message:recall', {
    conversationId: fixture.conversationId,
    seq: fixture.message.seq,
  });
}

describe.each(['full', 'thumbnail'] as const)('the %s variant', (variant) => {
  async function getStatus(user: 'sender' | 'recipient' | 'thirdUser') {
    return (await downloadAttachment(fixture[user], fixture.attachment.id, variant)).status;
  }

  it('is served to a member', async () => {
    expect(await getStatus('recipient')).toBe(200);
  });

  it('does not exist for a non-member', async () => {
    expect(await getStatus('thirdUser')).toBe(404);
  });

  it('is refused to a signed-out device', async () => {
    await fixture.recipient.callRoute('DELETE /session');

    expect(await getStatus('recipient')).toBe(401);
  });

  it.each(['sender', 'recipient'] as const)('does not exist for the %s after a recall', async (user) => {
    await recallPhoto();

    expect(await getStatus(user)).toBe(404);
  });
});

it('deletes the bytes after a recall', async () => {
  await recallPhoto();

  await server.runWorkers();

  expect(await listStoredFiles(server)).toEqual(fixture.initialFiles);
});

it('keeps a forwarded copy after the original is recalled', async () => {
  const { recipient, thirdUser, otherConversationId, attachment } = fixture;
  await sendAttachment(recipient, otherConversationId, attachment);

  await recallPhoto();
  await server.runWorkers();

  expect((await downloadAttachment(thirdUser, attachment.id)).status).toBe(200);
});

it('deletes the bytes after the last copy is recalled', async () => {
  const { recipient, otherConversationId, attachment } = fixture;
  const { seq } = await sendAttachment(recipient, otherConversationId, attachment);
  await recallPhoto();
  await server.runWorkers();

  await recipient.callEvent('message:recall', { conversationId: otherConversationId, seq });
  await server.runWorkers();

  expect(await listStoredFiles(server)).toEqual(fixture.initialFiles);
});

it('refuses a message with an attachment that its sender may not read', async () => {
  const { thirdUser, otherConversationId, attachment } = fixture;

  const ack = await thirdUser.sendContent(otherConversationId, { kind: 'photo', details: { attachment } });

  expect(ack).toMatchObject({ error: { code: 'not_found' } });
});

it('refuses a message whose kind differs from that of its attachment', async () => {
  const { sender, conversationId, attachment } = fixture;

  const ack = await sender.sendContent(conversationId, { kind: 'voice', details: { attachment } });

  expect(ack).toMatchObject({ error: { code: 'invalid_request' } });
});

it('ignores a description that differs from the stored one', async () => {
  const { sender, conversationId, attachment } = fixture;

  const message = await sendAttachment(sender, conversationId, { ...attachment, fileName: 'other.jpg', sizeBytes: 1 });

  expect(message.details?.attachment).toEqual(attachment);
});

it('acknowledges a duplicate send after a recall', async () => {
  const { sender, conversationId, attachment, message } = fixture;
  await recallPhoto();

  const ack = await sender.sendContent(conversationId, { kind: 'photo', details: { attachment } }, message.id);

  expect(ack).toMatchObject({ data: { message: { seq: message.seq } } });
});

it('refuses to forward a photo from the moment of another user', async () => {
  const { sender, recipient, otherConversationId } = fixture;
  const attachment = await uploadPhoto(sender);
  await postMoment(sender, { photoIds: [attachment.id] });

  const ack = await recipient.sendContent(otherConversationId, { kind: 'photo', details: { attachment } });

  expect(ack).toMatchObject({ error: { code: 'not_found' } });
});

it('refuses to forward the avatar of another user', async () => {
  const { sender, recipient, otherConversationId } = fixture;
  const attachment = await uploadPhoto(sender);
  await sender.callRoute('PATCH /account/profile', { avatarId: attachment.id });

  const ack = await recipient.sendContent(otherConversationId, { kind: 'photo', details: { attachment } });

  expect(ack).toMatchObject({ error: { code: 'not_found' } });
});
