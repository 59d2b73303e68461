import { once } from 'node:events';

import { Redis } from 'ioredis';
import type { Logger } from 'pino';

const COMMAND_TIMEOUT_MS = 1000;

export interface RedisConnections {
  /** Fails a command at once while disconnected, so that an outage queues nothing in memory. */
  commands: Redis;
  subscriber: Redis;
}

export async function connectRedis(redisUrl: string, logger: Logger): Promise<RedisConnections> {
  const commands = new Redis(redisUrl, {
    enableOfflineQueue: false,
    enableAutoPipelining: true,
    // A pipeline is sent only after the local broadcast, which would make the processes deliver in turn.
    autoPipeliningIgnoredCommands: ['publish'],
    commandTimeout: COMMAND_TIMEOUT_MS,
  });
  const subscriber = new Redis(redisUrl, { maxRetriesPerRequest: null });
  for (const connection of [commands, subscriber]) {
    connection.on('error', (error: Error) => logger.warn({ reason: error.message }, 'Redis connection failed'));
  }
  await Promise.all([once(commands, 'ready'), once(subscriber, 'ready')]);
  return { commands, subscriber };
}
