import { createFileStorage } from '@tern/server/adapters/createFileStorage';
import { parseConfig } from '@tern/server/config';
import { createServer } from '@tern/server/createServer';
import { connectDatabase } from '@tern/server/database/connectDatabase';
import { migrateDatabase } from '@tern/server/migrateDatabase';
import type { ServerDependencies, ServiceContext } from '@tern/server/services/context';
import { pino } from 'pino';
import createPrettyStream from 'pino-pretty';

import { BASE_ENVIRONMENT } from './environment';
import { createFakeCodeSender, type FakeCodeSender } from './fakes/fakeCodeSender';
import { createFakePushSender, type FakePushSender } from './fakes/fakePushSender';
import { createFakeTranslator, type FakeTranslator } from './fakes/fakeTranslator';
import { createOffsetClock, type OffsetClock } from './fakes/offsetClock';

export interface ServerWithFakes {
  url: string;
  context: ServiceContext;
  clock: OffsetClock;
  codeSender: FakeCodeSender;
  pushSender: FakePushSender;
  translator: FakeTranslator;
  runWorkers: () => Promise<void>;
  close: () => Promise<void>;
}

export interface ServerOptions {
  environment?: Record<string, string>;
  /** Replaces fakes, for example with `smsSender: null`. */
  dependencies?: Partial<ServerDependencies>;
}

/** Migrates the database and starts the real server, with a fake for every external service. */
export async function startServerWithFakes({ environment, dependencies }: ServerOptions): Promise<ServerWithFakes> {
  const config = parseConfig({ ...BASE_ENVIRONMENT, ...environment });
  const logger = pino({ level: config.logLevel }, createPrettyStream({ ignore: 'pid,hostname', sync: true }));
  const database = connectDatabase(config, logger);
  await migrateDatabase(database);

  const clock = createOffsetClock();
  const translator = createFakeTranslator();
  const codeSender = createFakeCodeSender(logger);
  const pushSender = createFakePushSender(logger);
  const server = createServer({
    config,
    logger,
    database,
    redis: null,
    clock,
    mailer: codeSender,
    smsSender: codeSender,
    pushSender,
    translator,
    fileStorage: createFileStorage(config),
    ...dependencies,
  });

  return {
    url: `http://127.0.0.1:${await server.listen()}`,
    context: server.context,
    clock,
    codeSender,
    translator,
    pushSender,
    runWorkers: server.runWorkers,
    async close() {
      await server.close();
      await database.$client.end();
    },
  };
}
