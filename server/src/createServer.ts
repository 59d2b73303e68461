import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { createMetrics } from './adapters/metrics';
import { createRateLimiter } from './adapters/rateLimiter';
import { createHttpApp } from './routes/createHttpApp';
import { createMetricsApp } from './routes/createMetricsApp';
import { createBackgroundTasks } from './services/backgroundTasks';
import { CALL_SWEEP_INTERVAL_MS, sweepCalls } from './services/calls/sweepCalls';
import type { ServerDependencies, ServiceContext } from './services/context';
import { createMessageWriter } from './services/messages/messageWriter';
import { createMessagePushQueue } from './services/notifications/messagePushQueue';
import { createEventPublisher } from './socket/createEventPublisher';
import { registerSocketHandlers } from './socket/registerSocketHandlers';
import { shareEventsThroughRedis } from './socket/shareEventsThroughRedis';
import { attachSocketServer, createSocketServer } from './socket/socketServer';
import { runWorkers, WORKER_INTERVAL_MS } from './workers/runWorkers';

// Room for the devices of a failed process, which all reconnect within seconds.
const CONNECTION_BACKLOG = 4096;
const DRAIN_TIMEOUT_MS = 10_000;

export interface TernServer {
  context: ServiceContext;
  /** Starts accepting connections, and returns the bound port. */
  listen: () => Promise<number>;
  /** Runs every periodic worker once. */
  runWorkers: () => Promise<void>;
  close: () => Promise<void>;
}

export function createServer(dependencies: ServerDependencies): TernServer {
  const { config, logger, database, redis } = dependencies;
  const io = createSocketServer();
  if (redis) {
    shareEventsThroughRedis(io, redis);
  }
  const metrics = config.metricsPort
    ? createMetrics({
        getSocketCount: () => io.sockets.sockets.size,
        getWaitingQueryCount: () => database.$client.waitingCount,
      })
    : null;
  const backgroundTasks = createBackgroundTasks(logger);
  const baseContext = {
    ...dependencies,
    events: createEventPublisher(io, redis !== null),
    rateLimiter: createRateLimiter(config, redis),
    metrics,
    backgroundTasks,
    messagePushQueue: createMessagePushQueue(dependencies, backgroundTasks),
  };
  const context: ServiceContext = { ...baseContext, messageWriter: createMessageWriter(baseContext) };

  const httpServer = createHttpServer(createHttpApp(context));
  const metricsServer = metrics && createHttpServer(createMetricsApp(metrics));
  registerSocketHandlers(context, io);
  attachSocketServer(io, httpServer);

  const workerTimer = setInterval(() => {
    context.backgroundTasks.start(runWorkers(context));
  }, WORKER_INTERVAL_MS);
  const callSweepTimer = setInterval(() => {
    context.backgroundTasks.start(sweepCalls(context));
  }, CALL_SWEEP_INTERVAL_MS);

  return {
    context,
    async listen() {
      metricsServer?.listen(config.metricsPort, config.metricsHost);
      await once(httpServer.listen(config.port, config.listenHost, CONNECTION_BACKLOG), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    runWorkers: () => runWorkers(context),
    async close() {
      clearInterval(workerTimer);
      clearInterval(callSweepTimer);
      metricsServer?.close();
      // `io.close` waits for every request, and for 30 seconds on a device that has stopped answering.
      await Promise.race([io.close(), setTimeout(DRAIN_TIMEOUT_MS, null, { ref: false })]);
      // A transfer that is cut here resumes on another process.
      httpServer.closeAllConnections();
      await context.backgroundTasks.waitUntilIdle();
    },
  };
}
