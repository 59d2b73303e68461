import { afterAll } from 'vitest';

import type { ServerOptions } from '../startServerWithFakes';
import { startTestServer, type TestServer } from '../startTestServer';

/** Starts a server that lasts for the Vitest file. Await it at the top level. */
export async function startSuiteServer(options?: ServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(server.close);
  return server;
}
