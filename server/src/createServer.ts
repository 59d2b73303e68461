import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createRateLimiter } from './adapters/rateLimiter';
import { createHttpApp } from './routes/createHttpApp';
import { createBackgroundTasks } from './services/backgroundTasks';
import type { ServerDependencies, ServiceContext } from './services/context';
import { createMessageWriter } from './services/messages/messageWriter';
import { createEventPublisher } from './socket/createEventPublisher';
import { registerSocketHandlers } from './socket/registerSocketHandlers';
import { createSocketServer } from './socket/socketServer';
import { runWorkers, WORKER_INTERVAL_MS } from './workers/runWorkers';

export interface TernServer {
  context: ServiceContext;
  /** Starts accepting connections, and returns the bound port. */
  listen: () => Promise<number>;
  /** Runs every periodic worker once. */
  runWorkers: () => Promise<void>;
  close: () => Promise<void>;
}

export function createServer(dependencies: ServerDependencies): TernServer {
  const { config, logger } = dependencies;
  const io = createSocketServer();
  const baseContext = {
    ...dependencies,
    events: createEventPublisher(io),
    rateLimiter: createRateLimiter(config),
    backgroundTasks: createBackgroundTasks(logger),
  };
  const context: ServiceContext = { ...baseContext, messageWriter: createMessageWriter(baseContext) };

  const httpServer = createHttpServer(createHttpApp(context));
  registerSocketHandlers(context, io);
  io.attach(httpServer);

  const workerTimer = setInterval(() => {
    context.backgroundTasks.start(runWorkers(context));
  }, WORKER_INTERVAL_MS);

  return {
    context,
    async listen() {
      await once(httpServer.listen(config.port, config.listenHost), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    runWorkers: () => runWorkers(context),
    async close() {
      clearInterval(workerTimer);
      await io.close();
      await context.backgroundTasks.waitUntilIdle();
    },
  };
}
