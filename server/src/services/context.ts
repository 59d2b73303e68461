import type { Logger } from 'pino';

import type { BackgroundTasks } from './backgroundTasks';
import type { Clock } from '../adapters/clock';
import type { EventPublisher } from '../adapters/eventPublisher';
import type { FileStorage } from '../adapters/fileStorage';
import type { Mailer } from '../adapters/mailer';
import type { RateLimiter } from '../adapters/rateLimiter';
import type { SmsSender } from '../adapters/smsSender';
import type { Config } from '../config';
import type { DatabasePool } from '../database/connectDatabase';
import type { MessageWriter } from './messages/messageWriter';

/** What an entry point hands to `createServer`. An optional service that is not configured is null. */
export interface ServerDependencies {
  config: Config;
  logger: Logger;
  database: DatabasePool;
  clock: Clock;
  mailer: Mailer;
  smsSender: SmsSender | null;
  fileStorage: FileStorage;
}

export interface BaseContext extends ServerDependencies {
  events: EventPublisher;
  rateLimiter: RateLimiter;
  backgroundTasks: BackgroundTasks;
}

export interface ServiceContext extends BaseContext {
  messageWriter: MessageWriter;
}

/** The authenticated origin of a request or socket event. */
export interface Caller {
  userId: string;
  deviceId: string;
}
