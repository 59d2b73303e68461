import { once } from 'node:events';

import { createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { range } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

const server = await startSuiteServer();
const { events } = server.context;

function publishMebibyte(userId: string) {
  range(16).forEach(() =>
    events.publishToUsers([userId], 'conversation:changed', { conversationId: 'x'.repeat(65_536) }),
  );
}

it('disconnects a client that has stopped reading', async () => {
  const { userId, grant, socket } = await createUser(server);
  socket.disconnect();
  const rawSocket = new WebSocket(`${server.url}/socket.io/?EIO=4&transport=websocket`);
  onTestFinished(() => rawSocket.terminate());
  await once(rawSocket, 'message');
  rawSocket.send(`40${JSON.stringify({ token: grant.token })}`);
  const [connectPacket] = await once(rawSocket, 'message');
  const { sid: socketId } = JSON.parse(String(connectPacket).replace(/^40/, ''));
  await expect.poll(events.getLocalSocketIds).toContain(socketId);

  rawSocket.pause();

  await expect
    .poll(() => {
      publishMebibyte(userId);
      return events.getLocalSocketIds();
    })
    .not.toContain(socketId);
});

it('keeps a client that reads the same amount', async () => {
  const user = await createUser(server);

  for (let index = 0; index < 30; index += 1) {
    publishMebibyte(user.userId);
    await user.getEvents('conversation:changed');
  }

  expect(user.socket.connected).toBe(true);
});
