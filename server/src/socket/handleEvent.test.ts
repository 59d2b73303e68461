import { createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { MAX_PENDING_EVENT_COUNT } from '@tern/protocol';
import { range } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';

const server = await startSuiteServer({ environment: { DATABASE_POOL_SIZE: '1' } });

it('refuses an event with a retryable error while too many of its socket are unanswered', async () => {
  const user = await createUser(server);
  const heldConnection = await server.context.database.$client.connect();
  onTestFinished(() => heldConnection.release());
  user.socket.emit('call:sync', { joinedCallId: null });
  range(MAX_PENDING_EVENT_COUNT - 1).forEach(() => user.socket.emit('call:sync', null));

  expect(await user.sendEvent('call:sync', null)).toMatchObject({
    error: { code: 'server_busy', retryAfterSeconds: 1 },
  });
});

it('does not count answered events', async () => {
  const user = await createUser(server);
  await Promise.all(range(MAX_PENDING_EVENT_COUNT).map(() => user.sendEvent('call:sync', null)));

  expect(await user.sendEvent('presence:update', { isOnline: true })).toEqual({ data: null });
});
