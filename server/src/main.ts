import { pino } from 'pino';

import { systemClock } from './adapters/clock';
import { createDiskFileStorage } from './adapters/diskFileStorage';
import { createSmtpMailer } from './adapters/mailer';
import { createGatewaySmsSender } from './adapters/smsSender';
import { ConfigError, parseConfig } from './config';
import { createServer } from './createServer';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './migrateDatabase';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino({ level: config.logLevel });
  const database = connectDatabase(config, logger);
  await migrateDatabase(database);

  const server = createServer({
    config,
    logger,
    database,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    smsSender: config.smsGatewayUrl ? createGatewaySmsSender(config.smsGatewayUrl, config.smsGatewayToken) : null,
    fileStorage: createDiskFileStorage(config.storageDirectory),
  });
  const port = await server.listen();
  logger.info({ host: config.listenHost, port }, 'Server is listening');

  await new Promise((resolve) => {
    process.once('SIGTERM', resolve).once('SIGINT', resolve);
  });
  await server.close();
  await database.$client.end();
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
