import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from '../Sqlite';

const DATABASE_NAME = 'tern.db';

export const nativeSqlite: Sqlite = {
  async openDatabase() {
    // When Android recreates the activity, the old session closes while the new one opens. With the library's shared
    // connection, garbage collection of the old handle would close the new session's database.
    const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    try {
      // `secure_delete` overwrites recalled and deleted content instead of leaving it in free pages.
      await database.execAsync('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
    } catch (error) {
      // A corrupt file fails here, and `deleteDatabaseAsync` refuses to delete an open database.
      await database.closeAsync();
      throw error;
    }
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
