import { createTemporaryDatabase, dropDatabase } from '@tern/dev/server/databases';
import { drizzle } from 'drizzle-orm/node-postgres';
import { noop } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';

import { migrateDatabase } from './migrateDatabase';
import journal from '../migrations/meta/_journal.json';

it('lists migrations in time order, since an older one would be skipped', () => {
  const times = journal.entries.map((entry) => entry.when);

  expect(times).toEqual(times.toSorted((first, second) => first - second));
});

it('applies each migration once when two processes start together', async () => {
  const databaseUrl = await createTemporaryDatabase();
  const database = drizzle(databaseUrl);
  database.$client.on('error', noop);
  onTestFinished(() => database.$client.end().then(() => dropDatabase(databaseUrl)));

  await Promise.all([migrateDatabase(database), migrateDatabase(database)]);

  const { rowCount } = await database.$client.query('select from drizzle.__drizzle_migrations');
  expect(rowCount).toBe(journal.entries.length);
});
