import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type DatabasePool = NodePgDatabase & { $client: pg.Pool };

export function connectDatabase(config: Config, logger: Logger): DatabasePool {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than any of this server's queries.
    options: '-c jit=off',
  });

  // A lost connection emits `error` on the pool if idle and on the client if in use. Unhandled, it ends the process.
  function logConnectionError(error: Error): void {
    logger.warn({ reason: error.message }, 'Database connection was lost');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return drizzle({ client: pool, casing: 'snake_case' });
}
