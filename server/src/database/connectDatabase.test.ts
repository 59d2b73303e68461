import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';

import type { Database } from './connectDatabase';
import { definePreparedStatement } from './definePreparedStatement';

const { database } = (await startSuiteServer()).context;

it('completes both transactions of a deadlock', async () => {
  const heldKeys = new Set<number>();
  function lockInOrder(firstKey: number, secondKey: number) {
    return database.transaction(async (transaction) => {
      await transaction.execute(sql`select pg_advisory_xact_lock(${firstKey})`);
      heldKeys.add(firstKey);
      await vi.waitUntil(() => heldKeys.has(secondKey), { timeout: 10_000 });
      await transaction.execute(sql`select pg_advisory_xact_lock(${secondKey})`);
      return firstKey;
    });
  }

  expect(await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)])).toEqual([1, 2]);
});

it('does not retry a transaction after any other error', async () => {
  const divideByZero = vi.fn((transaction: Database) => transaction.execute(sql`select 1 / 0`));

  await expect(database.transaction(divideByZero)).rejects.toThrow();

  expect(divideByZero).toHaveBeenCalledOnce();
});

it('runs a prepared statement in the transaction that it is given', async () => {
  const selectIsolationLevel = definePreparedStatement('select_isolation_level', (connection) =>
    connection.select({ level: sql`level` }).from(sql`current_setting('transaction_isolation') level`),
  );
  await selectIsolationLevel(database, {});

  const rows = await database.transaction((transaction) => selectIsolationLevel(transaction, {}), {
    isolationLevel: 'serializable',
  });

  expect(rows).toEqual([{ level: 'serializable' }]);
});
