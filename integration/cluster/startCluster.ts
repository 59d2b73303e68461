import { startProductionServer } from '@tern/dev/server/startProductionServer';
import { startTestServer } from '@tern/dev/server/startTestServer';
import { TestClient } from '@tern/dev/server/testing/TestClient';
import { findFreePort, startRedis } from '@tern/dev/startLocalService';
import { startTcpProxy } from '@tern/dev/startTcpProxy';
import { afterAll } from 'vitest';

/**
 * Starts two production processes with a Redis of their own, and PostgreSQL behind a proxy, for the Vitest file.
 * `setupServer` shares their database and storage, and has the fakes through which tests create accounts.
 */
export async function startCluster({ storageEnvironment = {}, processEnvironment = {} } = {}) {
  const setupServer = await startTestServer({ environment: storageEnvironment });
  const { databaseUrl, storageDirectory } = setupServer.context.config;
  const databaseProxy = await startTcpProxy(databaseUrl);
  const redisPort = await findFreePort();
  let redis = await startRedis(redisPort);

  const environment = {
    DATABASE_URL: databaseProxy.url,
    STORAGE_DIRECTORY: storageDirectory,
    REDIS_URL: `redis://127.0.0.1:${redisPort}`,
    ...storageEnvironment,
    ...processEnvironment,
  };
  const processes = await Promise.all([startProductionServer(environment), startProductionServer(environment)]);
  const [firstUrl, secondUrl] = processes.map((serverProcess) => serverProcess.url);

  afterAll(async () => {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
    await Promise.all([redis.stop(), databaseProxy.close()]);
    await setupServer.close();
  });

  return {
    setupServer,
    firstUrl,
    secondUrl,
    databaseProxy,
    getLogLines: () => processes.flatMap((serverProcess) => serverProcess.logLines),
    async restartFirstProcess(signal: NodeJS.Signals) {
      const [stoppedProcess] = processes;
      await stoppedProcess.stop(signal);
      processes[0] = await startProductionServer({ ...environment, PORT: new URL(firstUrl).port });
      return stoppedProcess.process.exitCode;
    },
    async runWithoutRedis(operation: () => Promise<unknown>) {
      await redis.stop();
      await operation();
      redis = await startRedis(redisPort);
    },
  };
}

/** Connects the same device to another process. */
export function moveClient({ address, grant, socket }: TestClient, serverUrl: string) {
  socket.disconnect();
  return new TestClient(serverUrl, address, grant).connectSocket();
}
