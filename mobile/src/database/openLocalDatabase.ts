import { noop } from 'es-toolkit';
import PQueue from 'p-queue';

import type { Sqlite, SqliteConnection } from '@/adapters/Sqlite';
import { throwLocalStorageError } from '@/utils/LocalStorageError';

import { MIGRATIONS } from './migrations';

const SQLITE_FULL_MESSAGE = 'database or disk is full';

type RunQueued = <Result>(operation: (connection: SqliteConnection) => Promise<Result>) => Promise<Result>;

/** One connection behind one queue, because a query on a connection joins whichever transaction is open. */
export interface LocalDatabase {
  read: RunQueued;
  /** Runs `operation` in a transaction. Rejects with a LocalStorageError if the phone is full. */
  write: RunQueued;
  /** Empties the write-ahead log, which holds earlier versions of the rows that were changed or deleted. */
  truncateLog: () => Promise<void>;
  /** Closes the connection after the queued operations. */
  close: () => Promise<void>;
}

export async function openLocalDatabase(sqlite: Sqlite, migrations = MIGRATIONS): Promise<LocalDatabase> {
  const connection = await sqlite.openDatabase();
  try {
    await runMigrations(connection, migrations);
  } catch (error) {
    // An open connection would prevent a later sign-out from deleting the database.
    await connection.close();
    throw error;
  }

  const queue = new PQueue({ concurrency: 1 });
  return {
    read: (operation) => queue.add(() => operation(connection)),
    write: (operation) => queue.add(() => runTransaction(connection, () => operation(connection))),
    truncateLog: () => queue.add(() => connection.runScript('PRAGMA wal_checkpoint(TRUNCATE)')),
    close: () => queue.add(connection.close),
  };
}

/** False on a new installation. */
export async function hasLocalDatabase(sqlite: Sqlite): Promise<boolean> {
  const connection = await sqlite.openDatabase();
  try {
    return (await getSchemaVersion(connection)) > 0;
  } finally {
    await connection.close();
  }
}

async function runMigrations(connection: SqliteConnection, migrations: string[]): Promise<void> {
  const version = await getSchemaVersion(connection);
  for (const [index, migration] of migrations.entries()) {
    if (index >= version) {
      await runTransaction(connection, () => connection.runScript(`${migration} PRAGMA user_version = ${index + 1};`));
    }
  }
}

async function getSchemaVersion(connection: SqliteConnection): Promise<number> {
  const [row] = await connection.selectRows<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

async function runTransaction<Result>(connection: SqliteConnection, operation: () => Promise<Result>): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error, SQLite may have rolled back already. ROLLBACK then fails too.
    await connection.runScript('ROLLBACK').catch(noop);
    if (String(error).includes(SQLITE_FULL_MESSAGE)) {
      throwLocalStorageError(error);
    }
    throw error;
  }
}
