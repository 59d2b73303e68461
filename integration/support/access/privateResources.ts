import type { TestServer } from '@tern/dev/server/startTestServer';
import { buildAttachment, sendAttachment, uploadPhoto } from '@tern/dev/server/testing/attachments';
import { joinCall, startCall } from '@tern/dev/server/testing/calls';
import { createCategory } from '@tern/dev/server/testing/contacts';
import { listDevices, startTransfer } from '@tern/dev/server/testing/devices';
import { addDevice, createUser, TEST_DEVICE } from '@tern/dev/server/testing/fixtures';
import { createFriend, createGroup } from '@tern/dev/server/testing/groups';
import { addComment, postMoment } from '@tern/dev/server/testing/moments';
import type { DeviceLink, FriendRequest } from '@tern/protocol';

/** Every text that only the owner and their friends may read. */
export const PRIVATE_TEXT = 'confidential';

export type PrivateResources = Awaited<ReturnType<typeof createPrivateResources>>;

/** Creates a user with one resource of every kind. A field with the name of a route parameter supplies its value. */
export async function createPrivateResources(server: TestServer) {
  const [owner, requester] = await Promise.all([createUser(server), createUser(server)]);
  const friends = await Promise.all([createFriend(server, owner, 'Bob'), createFriend(server, owner, 'Carol')]);
  const [friend] = friends;
  await owner.callEvent('presence:update', { isOnline: true });
  await owner.callRoute(`PATCH /contacts/${friend.userId}`, { nickname: PRIVATE_TEXT });
  await requester.callRoute('POST /friend-requests', { toUserId: owner.userId, note: PRIVATE_TEXT });
  const [request] = await requester.callRoute<FriendRequest[]>('GET /friend-requests');

  const conversationId = await createGroup(owner, friends, { name: PRIVATE_TEXT });
  const message = await owner.sendText(conversationId, PRIVATE_TEXT);
  const photo = await uploadPhoto(owner);
  await sendAttachment(owner, conversationId, photo, { body: PRIVATE_TEXT });
  const upload = buildAttachment({ fileName: PRIVATE_TEXT });
  await owner.callRoute('POST /uploads', upload);
  const momentId = await postMoment(owner, { text: PRIVATE_TEXT, photoIds: [photo.id] });

  const { id: callId } = await startCall(owner, conversationId, { callees: [friend] });
  await joinCall(friend, callId);
  const report = { callId, isMuted: false, isCameraOn: false, isConnected: true };
  for (const { socket } of [owner, friend]) {
    socket.on('call:ping', () => socket.emit('call:report', report));
  }

  const device = { ...TEST_DEVICE, name: PRIVATE_TEXT };
  const { deviceId } = (await addDevice(owner, device)).grant;
  const { code } = await owner.callRoute<DeviceLink>('POST /auth/device-links', { device });
  await owner.callRoute(`POST /device-links/${code}/approval`);

  return {
    owner,
    friend,
    photo,
    upload,
    userId: friend.userId,
    requestId: request.id,
    categoryId: (await createCategory(owner, PRIVATE_TEXT, [friend])).id,
    conversationId,
    messageId: message.id,
    seq: message.seq,
    attachmentId: photo.id,
    momentId,
    commentId: await addComment(friend, momentId, { text: PRIVATE_TEXT }),
    callId,
    deviceId,
    transferId: (await startTransfer(owner, deviceId, { fileName: PRIVATE_TEXT })).transferId,
    code,
  };
}

/** The values that no response may reveal to an unrelated user. */
export function listPrivateValues(resources: PrivateResources) {
  const { owner, friend, upload } = resources;
  const ids = Object.values(resources).filter((value) => typeof value === 'string');
  return [PRIVATE_TEXT, owner.userId, owner.address, friend.address, upload.id, ...ids];
}

/** Returns the owner's view of every resource. */
export async function readPrivateResources({ owner, conversationId, callId, deviceId, upload }: PrivateResources) {
  const paths = ['account/storage', 'contacts', 'categories', 'friend-requests', 'device-transfers', 'moments'];
  return {
    lists: await Promise.all(paths.map((path) => owner.callRoute(`GET /${path}`))),
    device: (await listDevices(owner)).find(({ id }) => id === deviceId),
    history: await owner.catchUp(conversationId),
    calls: await owner.callEvent('call:sync', { joinedCallId: callId }),
    uploadStatus: await owner.callRoute('POST /uploads', upload),
  };
}
