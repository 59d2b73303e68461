import { once } from 'node:events';

import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { sendRequest } from '@tern/dev/server/testing/sendRequest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { moveClient, startCluster } from './startCluster';

const cluster = await startCluster();

function cutDatabase() {
  cluster.databaseProxy.setBlocked(true);
  onTestFinished(() => cluster.databaseProxy.setBlocked(false));
}

it('exits with code 0 on SIGTERM while a device is connected', async () => {
  await moveClient((await createDirectConversation(cluster.setupServer)).sender, cluster.firstUrl);

  expect(await cluster.restartFirstProcess('SIGTERM')).toBe(0);
});

it('exits with code 0 on SIGTERM while a device has stopped answering', async () => {
  const rawSocket = new WebSocket(`${cluster.firstUrl}/socket.io/?EIO=4&transport=websocket`);
  onTestFinished(() => rawSocket.terminate());
  await once(rawSocket, 'message');
  rawSocket.pause();

  expect(await cluster.restartFirstProcess('SIGTERM')).toBe(0);
});

it('stores a message whose conversation is locked by a process that never commits', async () => {
  const { sender, conversationId } = await createDirectConversation(cluster.setupServer);
  const client = await moveClient(sender, cluster.firstUrl);
  const idleConnection = await cluster.setupServer.context.database.$client.connect();
  onTestFinished(() => idleConnection.release(true));
  await idleConnection.query('begin');
  await idleConnection.query('select from conversations where id = $1 for update', [conversationId]);

  expect(await client.sendText(conversationId, 'hello')).toMatchObject({ seq: 1 });
});

it('is ready with a database', async () => {
  expect(await sendRequest(cluster.firstUrl, 'GET /health/ready')).toMatchObject({ status: 204 });
});

describe('without a database', () => {
  it.each([
    ['live', 204],
    ['ready', 503],
  ])('answers /health/%s with %i', async (path, status) => {
    cutDatabase();

    expect(await sendRequest(cluster.firstUrl, `GET /health/${path}`)).toMatchObject({ status });
  });

  it('logs a failed send without its text or token', async () => {
    const { sender, conversationId } = await createDirectConversation(cluster.setupServer);
    const client = await moveClient(sender, cluster.firstUrl);
    await client.sendText(conversationId, 'a private text');
    cutDatabase();

    await client.sendContent(conversationId, { kind: 'text', body: 'a private text' });

    await expect.poll(() => cluster.getLogLines().join()).toContain('Batch of 1 messages failed');
    expect(cluster.getLogLines().join()).not.toMatch(new RegExp(`a private text|${client.grant.token}`));
  });
});
