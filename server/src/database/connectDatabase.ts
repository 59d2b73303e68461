import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import { retry } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config';

const CASING = 'snake_case';
const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;
const DEADLOCK_ERROR_CODE = '40P01';
const DEADLOCK_RETRY_COUNT = 2;

const PLANNER_OPTIONS = [
  // JIT compilation takes longer than any of this server's queries.
  '-c jit=off',
  // At the default of 4, which models a spinning disk, a history page reads and sorts its whole conversation.
  '-c random_page_cost=1.1',
];

/** The pool or a transaction. */
export type Database = Omit<PgDatabase<NodePgQueryResultHKT>, 'transaction'>;

export interface DatabasePool extends Database {
  $client: pg.Pool;
  /** After a deadlock `operation` runs again, so it must have no effect outside the database. */
  transaction: <Result>(
    operation: (transaction: Database) => Promise<Result>,
    options?: PgTransactionConfig,
  ) => Promise<Result>;
}

export function connectDatabase(config: Config, logger: Logger): DatabasePool {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // Frees the row locks of a process that has frozen or lost its network, on which other processes' sends wait.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    options: PLANNER_OPTIONS.join(' '),
  });

  // A lost connection emits `error` on the pool if idle and on the client if in use. Unhandled, it ends the process.
  function logConnectionError(error: Error): void {
    logger.warn({ reason: error.message }, 'Database connection was lost');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return Object.assign(drizzle({ client: pool, casing: CASING }), { transaction: createTransactionRunner(pool) });
}

function isDeadlockError(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === DEADLOCK_ERROR_CODE
  );
}

/** Replaces Drizzle's own, which never releases a client whose `begin` fails, so that an outage would empty the pool. */
function createTransactionRunner(pool: pg.Pool): DatabasePool['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (operation, options) => {
    const client = await pool.connect();
    try {
      const database = databasesByClient.get(client) ?? drizzle({ client, casing: CASING });
      databasesByClient.set(client, database);
      // Unlike Drizzle's transaction object, `database` lasts as long as the connection, and so do its prepared statements.
      return await retry(() => database.transaction(() => operation(database), options), {
        retries: DEADLOCK_RETRY_COUNT,
        shouldRetry: isDeadlockError,
      });
    } finally {
      client.release();
    }
  };
}
