import {
  downloadAttachment,
  sendAttachment,
  uploadAttachment,
  uploadPhoto,
} from '@tern/dev/server/testing/attachments';
import { createDirectConversation, createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

it('publishes a new name to friends', async () => {
  const { sender, recipient } = await createDirectConversation(server);

  await sender.callRoute('PATCH /account/profile', { displayName: '  Alicia ' });
  await server.context.backgroundTasks.waitUntilIdle();

  expect(await recipient.getEvents('profile:changed')).toMatchObject([{ displayName: 'Alicia' }]);
});

it.each(['avatarId', 'coverId'])('lets other users read the photo in %s', async (field) => {
  const user = await createUser(server);
  const photo = await uploadPhoto(user);

  await user.callRoute('PATCH /account/profile', { [field]: photo.id });

  expect(await downloadAttachment(await createUser(server), photo.id)).toMatchObject({ status: 200 });
});

it('deletes a replaced avatar from the storage usage', async () => {
  const user = await createUser(server);
  await user.callRoute('PATCH /account/profile', { avatarId: (await uploadPhoto(user)).id });
  const photo = await uploadPhoto(user);

  await user.callRoute('PATCH /account/profile', { avatarId: photo.id });
  await server.runWorkers();

  expect(await user.callRoute('GET /account/storage')).toEqual({ fileCount: 1, sizeBytes: photo.sizeBytes });
});

it('refuses to publish a photo that someone else sent', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const photo = await uploadPhoto(sender);
  await sendAttachment(sender, conversationId, photo);

  expect(await recipient.sendRequest('PATCH /account/profile', { avatarId: photo.id })).toMatchObject({ status: 400 });
});

it('refuses a document as avatar', async () => {
  const user = await createUser(server);
  const file = await uploadAttachment(user, { content: Buffer.from('<svg/>'), mimeType: 'image/svg+xml' });

  expect(await user.sendRequest('PATCH /account/profile', { avatarId: file.id })).toMatchObject({ status: 400 });
});
