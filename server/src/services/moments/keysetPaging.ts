import { MOMENT_PAGE_SIZE, type MomentCursor } from '@tern/protocol';
import { desc, sql, type Column, type SQL } from 'drizzle-orm';

interface KeysetColumns {
  createdAt: Column;
  id: Column;
}

/** The extra row tells whether another page follows. */
export const PAGE_QUERY_LIMIT = MOMENT_PAGE_SIZE + 1;

export function orderNewestFirst({ createdAt, id }: KeysetColumns): SQL[] {
  return [desc(createdAt), desc(id)];
}

export function matchOlderRows({ createdAt, id }: KeysetColumns, cursor: MomentCursor | undefined): SQL | undefined {
  return cursor && sql`(${createdAt}, ${id}) < (${new Date(cursor.createdAt).toISOString()}, ${cursor.id})`;
}

/** `rows` are the result of a query limited to `PAGE_QUERY_LIMIT`. */
export function splitPage<Row extends { createdAt: Date; id: string }>(
  rows: Row[],
): { pageRows: Row[]; nextCursor: string | null } {
  const pageRows = rows.slice(0, MOMENT_PAGE_SIZE);
  const lastRow = pageRows.at(-1);
  const hasNextPage = rows.length > MOMENT_PAGE_SIZE;
  return { pageRows, nextCursor: lastRow && hasNextPage ? `${lastRow.createdAt.getTime()}_${lastRow.id}` : null };
}
