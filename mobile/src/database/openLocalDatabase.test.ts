import { createTestAdapters } from '@tern/dev/mobile/createTestAdapters';

import { LocalStorageError } from '@/utils/LocalStorageError';

import { draftsTable } from './drafts';
import { MIGRATIONS } from './migrations';
import { openLocalDatabase } from './openLocalDatabase';

const drafts = { conversation: { text: 'It’s "quoted" 👍🏽\n\\' } };

it('keeps stored data through a later migration', async () => {
  const { sqlite } = createTestAdapters();
  const database = await openLocalDatabase(sqlite);
  await database.write((connection) => draftsTable.saveValues(connection, drafts));
  await database.close();

  const migratedDatabase = await openLocalDatabase(sqlite, [
    ...MIGRATIONS,
    'ALTER TABLE drafts ADD COLUMN extra TEXT;',
  ]);

  expect(await migratedDatabase.read(draftsTable.selectAll)).toEqual(drafts);
});

it('closes the connection when a migration fails', async () => {
  const { sqlite } = createTestAdapters();
  const connection = await sqlite.openDatabase();
  const closeConnection = jest.spyOn(connection, 'close');

  const opening = openLocalDatabase({ ...sqlite, openDatabase: async () => connection }, ['NOT SQL;']);

  await expect(opening).rejects.toThrow('syntax error');
  expect(closeConnection).toHaveBeenCalled();
});

it('rolls back only the failed one of two overlapping writes', async () => {
  const database = await openLocalDatabase(createTestAdapters().sqlite);

  await Promise.allSettled([
    database.write(async (connection) => {
      await draftsTable.saveValues(connection, { other: { text: 'discarded' } });
      throw new Error('Write failed');
    }),
    database.write((connection) => draftsTable.saveValues(connection, drafts)),
  ]);

  expect(await database.read(draftsTable.selectAll)).toEqual(drafts);
});

it('rejects a write to a full database with a LocalStorageError', async () => {
  const database = await openLocalDatabase(createTestAdapters().sqlite);
  await database.read((connection) => connection.runScript('PRAGMA max_page_count = 1'));

  const write = database.write((connection) =>
    connection.runStatement('INSERT INTO drafts VALUES (?, ?)', ['conversation', 'a'.repeat(100_000)]),
  );

  await expect(write).rejects.toBeInstanceOf(LocalStorageError);
});
