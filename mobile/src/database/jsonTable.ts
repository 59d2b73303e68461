import type { SqliteConnection } from '@/adapters/Sqlite';

/** The queries of a table with the columns `id` and `data`, which holds one JSON value an id. */
export interface JsonTable<Value> {
  /** Returns the values by id, in the order of their first insertion. */
  selectAll: (connection: SqliteConnection) => Promise<Record<string, Value>>;
  selectValue: (connection: SqliteConnection, id: string) => Promise<Value | undefined>;
  saveValues: (connection: SqliteConnection, valuesById: Record<string, Value>) => Promise<void>;
  deleteValues: (connection: SqliteConnection, ids: string[]) => Promise<void>;
}

export function defineJsonTable<Value>(tableName: string): JsonTable<Value> {
  return {
    async selectAll(connection) {
      const rows = await connection.selectRows<{ id: string; data: string }>(
        `SELECT * FROM ${tableName} ORDER BY rowid`,
      );
      return Object.fromEntries(rows.map((row) => [row.id, JSON.parse(row.data) as Value]));
    },
    async selectValue(connection, id) {
      const [row] = await connection.selectRows<{ data: string }>(`SELECT data FROM ${tableName} WHERE id = ?`, [id]);
      return row && (JSON.parse(row.data) as Value);
    },
    async saveValues(connection, valuesById) {
      const rows = Object.entries(valuesById).map(([id, value]) => [id, JSON.stringify(value)]);
      if (rows.length > 0) {
        // `WHERE true` keeps SQLite from parsing `ON CONFLICT` as a join constraint.
        await connection.runStatement(
          `INSERT INTO ${tableName} (id, data) SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE true
           ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
          [JSON.stringify(rows)],
        );
      }
    },
    async deleteValues(connection, ids) {
      if (ids.length > 0) {
        await connection.runStatement(`DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`, [
          JSON.stringify(ids),
        ]);
      }
    },
  };
}
