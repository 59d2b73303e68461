import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase, dropDatabase } from './databases';
import { RAISED_RATE_LIMITS } from './environment';
import { startServerWithFakes, type ServerOptions, type ServerWithFakes } from './startServerWithFakes';

export type TestServer = ServerWithFakes;

/** Starts a server on a free loopback port, with its own database and storage. `RATE_LIMITS: ''` restores the real limits. */
export async function startTestServer({ environment, dependencies }: ServerOptions = {}): Promise<TestServer> {
  const databaseUrl = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'tern-storage-'));
  const server = await startServerWithFakes({
    environment: {
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '6',
      STORAGE_DIRECTORY: storageDirectory,
      PORT: '0',
      LOG_LEVEL: 'error',
      RATE_LIMITS: RAISED_RATE_LIMITS,
      ...environment,
    },
    dependencies,
  });

  return {
    ...server,
    async close() {
      await server.close();
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true });
    },
  };
}
