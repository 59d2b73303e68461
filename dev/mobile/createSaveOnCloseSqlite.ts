import { asyncNoop } from 'es-toolkit';
import initSqlJs from 'sql.js';

import type { Sqlite } from '@/adapters/Sqlite';

import { createMemoryDatabaseFile, createSqlJsSqlite } from './createSqlJsSqlite';

/** Copies the database when a connection closes instead of on each commit, so connections must not overlap. */
export function createSaveOnCloseSqlite(): Sqlite {
  const file = createMemoryDatabaseFile();
  return {
    async openDatabase() {
      let saveDatabase = asyncNoop;
      const connection = await createSqlJsSqlite(initSqlJs(), {
        ...file,
        async writeBytes(exportBytes) {
          saveDatabase = () => file.writeBytes(exportBytes);
        },
      }).openDatabase();
      return { ...connection, close: () => saveDatabase().then(connection.close) };
    },
    deleteDatabase: file.deleteBytes,
  };
}
