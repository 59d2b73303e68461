import { withTimeout } from 'es-toolkit';
import { pino } from 'pino';

import { systemClock } from './adapters/clock';
import { createFileStorage } from './adapters/createFileStorage';
import { createSmtpMailer } from './adapters/mailer';
import { createGatewayPushSender } from './adapters/pushSender';
import { connectRedis } from './adapters/redis';
import { createGatewaySmsSender } from './adapters/smsSender';
import { createLibreTranslator } from './adapters/translator';
import { ConfigError, parseConfig } from './config';
import { createServer } from './createServer';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './migrateDatabase';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino({ level: config.logLevel });
  const database = connectDatabase(config, logger);
  await migrateDatabase(database);

  const server = createServer({
    config,
    logger,
    database,
    redis: config.redisUrl ? await connectRedis(config.redisUrl, logger) : null,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    pushSender: config.pushGatewayUrl ? createGatewayPushSender(config.pushGatewayUrl, config.pushIosTopic) : null,
    translator: config.translatorUrl ? createLibreTranslator(config.translatorUrl, config.translatorApiKey) : null,
    smsSender: config.smsGatewayUrl ? createGatewaySmsSender(config.smsGatewayUrl, config.smsGatewayToken) : null,
    fileStorage: createFileStorage(config),
  });
  const port = await server.listen();
  logger.info({ host: config.listenHost, port }, 'Server is listening');

  await new Promise((resolve) => {
    process.once('SIGTERM', resolve).once('SIGINT', resolve);
  });
  await withTimeout(server.close, SHUTDOWN_TIMEOUT_MS);
  process.exit(0);
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
