import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from '../Sqlite';

const DATABASE_NAME = 'tern.db';

export const nativeSqlite: Sqlite = {
  async openDatabase() {
    const database = await openDatabaseAsync(DATABASE_NAME);
    // `secure_delete` overwrites recalled and deleted content instead of leaving it in free pages.
    await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
    return {
      runScript: (script) => database.execAsync(script),
      async runStatement(statement, parameters) {
        await database.runAsync(statement, parameters);
      },
      selectRows: (statement, parameters = []) => database.getAllAsync(statement, parameters),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
};
