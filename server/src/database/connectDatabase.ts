import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config';

const CASING = 'snake_case';
const CONNECTION_TIMEOUT_MS = 10_000;

/** The pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type DatabasePool = NodePgDatabase & { $client: pg.Pool };

export function connectDatabase(config: Config, logger: Logger): DatabasePool {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than any of this server's queries.
    options: '-c jit=off',
  });

  // A lost connection emits `error` on the pool if idle and on the client if in use. Unhandled, it ends the process.
  function logConnectionError(error: Error): void {
    logger.warn({ reason: error.message }, 'Database connection was lost');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return Object.assign(drizzle({ client: pool, casing: CASING }), { transaction: createTransactionRunner(pool) });
}

/** Replaces Drizzle's own, which never releases a client whose `begin` fails, so that an outage would empty the pool. */
function createTransactionRunner(pool: pg.Pool): NodePgDatabase['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (operation, options) => {
    const client = await pool.connect();
    try {
      const database = databasesByClient.get(client) ?? drizzle({ client, casing: CASING });
      databasesByClient.set(client, database);
      return await database.transaction(operation, options);
    } finally {
      client.release();
    }
  };
}
