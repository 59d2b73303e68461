import type { Logger } from 'pino';

import type { BackgroundTasks } from './backgroundTasks';
import type { Clock } from '../adapters/clock';
import type { EventPublisher } from '../adapters/eventPublisher';
import type { FileStorage } from '../adapters/fileStorage';
import type { Mailer } from '../adapters/mailer';
import type { Metrics } from '../adapters/metrics';
import type { RateLimiter } from '../adapters/rateLimiter';
import type { RedisConnections } from '../adapters/redis';
import type { SmsSender } from '../adapters/smsSender';
import type { Translator } from '../adapters/translator';
import type { Config } from '../config';
import type { DatabasePool } from '../database/connectDatabase';
import type { MessageWriter } from './messages/messageWriter';
import type { PushSender } from '../adapters/pushSender';
import type { MessagePushQueue } from './notifications/messagePushQueue';

/** What an entry point hands to `createServer`. An optional service that is not configured is null. */
export interface ServerDependencies {
  config: Config;
  logger: Logger;
  database: DatabasePool;
  redis: RedisConnections | null;
  clock: Clock;
  mailer: Mailer;
  smsSender: SmsSender | null;
  pushSender: PushSender | null;
  translator: Translator | null;
  fileStorage: FileStorage;
}

export interface BaseContext extends ServerDependencies {
  events: EventPublisher;
  rateLimiter: RateLimiter;
  metrics: Metrics | null;
  backgroundTasks: BackgroundTasks;
  messagePushQueue: MessagePushQueue;
}

export interface ServiceContext extends BaseContext {
  messageWriter: MessageWriter;
}

/** The authenticated origin of a request or socket event. */
export interface Caller {
  userId: string;
  deviceId: string;
}
