export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that have no parameters. */
  runScript: (script: string) => Promise<void>;
  runStatement: (statement: string, parameters: SqlValue[]) => Promise<void>;
  selectRows: <Row>(statement: string, parameters?: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

/** The app's one database file. */
export interface Sqlite {
  openDatabase: () => Promise<SqliteConnection>;
  /** Requires that the connection is closed. */
  deleteDatabase: () => Promise<void>;
}
