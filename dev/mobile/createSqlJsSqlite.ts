import type { SqlJsStatic } from 'sql.js';

import type { Sqlite, SqlValue } from '@/adapters/Sqlite';

/** Where the bytes of the database are kept between connections. */
export interface DatabaseFile {
  readBytes: () => Promise<Uint8Array | undefined>;
  /** `exportBytes` copies the whole database. It must not be called during a transaction. */
  writeBytes: (exportBytes: () => Uint8Array) => Promise<void>;
  deleteBytes: () => Promise<void>;
}

export function createMemoryDatabaseFile(): DatabaseFile {
  let storedBytes: Uint8Array | undefined;
  return {
    readBytes: async () => storedBytes,
    async writeBytes(exportBytes) {
      storedBytes = exportBytes();
    },
    async deleteBytes() {
      storedBytes = undefined;
    },
  };
}

/** Real SQLite, compiled to WebAssembly. As on a phone, a transaction is in the file when its commit resolves. */
export function createSqlJsSqlite(sqlJs: Promise<SqlJsStatic>, file: DatabaseFile): Sqlite {
  return {
    async openDatabase() {
      const { Database } = await sqlJs;
      const database = new Database(await file.readBytes());
      return {
        async runScript(script) {
          database.exec(script);
          if (script === 'COMMIT') {
            await file.writeBytes(() => database.export());
          }
        },
        async runStatement(statement, parameters) {
          database.run(statement, parameters);
        },
        async selectRows<Row>(statement: string, parameters: SqlValue[] = []) {
          const { columns = [], values = [] } = database.exec(statement, parameters)[0] ?? {};
          return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as Row);
        },
        close: async () => database.close(),
      };
    },
    deleteDatabase: file.deleteBytes,
  };
}
