import { randomUUID } from 'node:crypto';

import type { Push } from '@tern/server/adapters/pushSender';

import type { TestServer } from '../startTestServer';
import type { TestClient } from './TestClient';

/** Registers a push token for `client`. The returned function waits for pending push work, then lists its pushes. */
export async function recordPushes(
  server: TestServer,
  client: TestClient,
  { token = randomUUID(), language = 'en' }: { token?: string; language?: string } = {},
): Promise<() => Promise<Push[]>> {
  await server.context.backgroundTasks.waitUntilIdle();
  await client.callRoute('PUT /push-token', { token, language });
  return async () => {
    await server.context.backgroundTasks.waitUntilIdle();
    return server.pushSender.getPushes(token);
  };
}
