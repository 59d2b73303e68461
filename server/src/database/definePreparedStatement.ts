import type { Database } from './connectDatabase';

type PlaceholderValues = Record<string, unknown>;

interface PreparedQuery<Result> {
  execute: (values: PlaceholderValues) => Promise<Result>;
}

/** `values` has an entry for each `sql.placeholder` of the query. */
export type PreparedStatement<Result> = (database: Database, values: PlaceholderValues) => Promise<Result>;

/**
 * For frequent queries. Drizzle builds the SQL, and PostgreSQL parses it and caches its plan, once for each connection
 * instead of once for each call. `name` must be unique in the server.
 */
export function definePreparedStatement<Result>(
  name: string,
  buildQuery: (database: Database) => { prepare: (name: string) => PreparedQuery<Result> },
): PreparedStatement<Result> {
  // Drizzle binds a prepared query to the pool or connection that built it.
  const queriesByDatabase = new WeakMap<Database, PreparedQuery<Result>>();

  return (database, values) => {
    const query = queriesByDatabase.get(database) ?? buildQuery(database).prepare(name);
    queriesByDatabase.set(database, query);
    return query.execute(values);
  };
}
