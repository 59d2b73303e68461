import { fileURLToPath } from 'node:url';

import { users } from '@tern/server/database/schema/accounts';

import { createDatabaseIfMissing, getDevDatabaseUrl } from './databases';
import { seedServer } from './seed/seedServer';
import { startServerWithFakes, type ServerWithFakes } from './startServerWithFakes';

const STORAGE_DIRECTORY = fileURLToPath(new URL('../.data/files', import.meta.url));

export async function startDevServer(port: number, previewPort: number): Promise<ServerWithFakes> {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const server = await startServerWithFakes({
    environment: {
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY,
      PORT: String(port),
      // A phone on the same network must reach the API.
      LISTEN_HOST: process.env.LISTEN_HOST ?? '0.0.0.0',
      ALLOWED_ORIGINS: `http://localhost:${previewPort} http://127.0.0.1:${previewPort}`,
    },
  });

  if ((await server.context.database.$count(users)) === 0) {
    console.log('Adding sample data…');
    const { logger, config } = server.context;
    logger.level = 'error';
    const clients = await seedServer(server);
    Object.values(clients).forEach((client) => client.socket.disconnect());
    logger.level = config.logLevel;
  }
  return server;
}
