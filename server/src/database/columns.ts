import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

export const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3 } as const;

/** Like `inArray`, with one parameter however many ids there are. */
export function matchAnyId(column: SQLWrapper, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}
