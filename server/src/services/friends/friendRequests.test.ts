import { createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { FriendRequest } from '@tern/protocol';
import { expect, it } from 'vitest';

const WEEK_SECONDS = 7 * 24 * 3600;
const server = await startSuiteServer();

async function createPendingRequest() {
  const [sender, recipient] = await Promise.all([createUser(server), createUser(server)]);
  await sender.callRoute('POST /friend-requests', { toUserId: recipient.userId, note: 'Hello' });
  const [request] = await recipient.callRoute<FriendRequest[]>('GET /friend-requests');
  return { sender, recipient, request, requestPath: `/friend-requests/${request?.id}` };
}

it('lists a request for its recipient', async () => {
  const { sender, request } = await createPendingRequest();

  expect(request).toMatchObject({
    direction: 'received',
    status: 'pending',
    note: 'Hello',
    user: { id: sender.userId },
  });
});

it('notifies the recipient', async () => {
  const { recipient } = await createPendingRequest();

  expect(await recipient.getEvents('friend-requests:changed')).toHaveLength(1);
});

it('keeps one request when it is sent twice', async () => {
  const { sender, recipient } = await createPendingRequest();

  await sender.callRoute('POST /friend-requests', { toUserId: recipient.userId });

  expect(await recipient.callRoute('GET /friend-requests')).toHaveLength(1);
});

it('makes both users friends on acceptance', async () => {
  const { sender, recipient, requestPath } = await createPendingRequest();

  await recipient.callRoute(`PATCH ${requestPath}`, { status: 'accepted' });

  expect(await sender.callRoute('GET /contacts')).toMatchObject([{ user: { id: recipient.userId } }]);
  expect(await recipient.callRoute('GET /contacts')).toMatchObject([{ user: { id: sender.userId } }]);
});

it('makes no friendship on a decline', async () => {
  const { sender, recipient, requestPath } = await createPendingRequest();

  await recipient.callRoute(`PATCH ${requestPath}`, { status: 'declined' });

  expect(await sender.callRoute('GET /contacts')).toEqual([]);
});

it('does not let the sender accept', async () => {
  const { sender, requestPath } = await createPendingRequest();

  expect(await sender.sendRequest(`PATCH ${requestPath}`, { status: 'accepted' })).toMatchObject({ status: 404 });
});

it('removes a withdrawn request', async () => {
  const { sender, recipient, requestPath } = await createPendingRequest();

  await sender.callRoute(`DELETE ${requestPath}`);

  expect(await recipient.callRoute('GET /friend-requests')).toEqual([]);
});

it('makes a friendship from two simultaneous requests', async () => {
  const [firstUser, secondUser] = await Promise.all([createUser(server), createUser(server)]);

  await Promise.all([
    firstUser.callRoute('POST /friend-requests', { toUserId: secondUser.userId }),
    secondUser.callRoute('POST /friend-requests', { toUserId: firstUser.userId }),
  ]);

  expect(await firstUser.callRoute('GET /contacts')).toHaveLength(1);
});

it('refuses an acceptance after 7 days', async () => {
  const { recipient, requestPath } = await createPendingRequest();
  server.clock.advanceSeconds(WEEK_SECONDS);

  expect(await recipient.sendRequest(`PATCH ${requestPath}`, { status: 'accepted' })).toMatchObject({
    body: { code: 'request_not_pending' },
  });
});

it('notifies the recipient when the worker expires a request', async () => {
  const { recipient } = await createPendingRequest();
  server.clock.advanceSeconds(WEEK_SECONDS);

  await server.runWorkers();

  expect(await recipient.getEvents('friend-requests:changed')).toHaveLength(2);
});

it('refuses a note of 51 characters', async () => {
  const { sender, recipient } = await createPendingRequest();

  const response = await sender.sendRequest('POST /friend-requests', {
    toUserId: recipient.userId,
    note: 'a'.repeat(51),
  });

  expect(response).toMatchObject({ status: 400, body: { message: 'note: must have at most 50 characters' } });
});
