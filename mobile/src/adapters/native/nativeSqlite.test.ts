import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { nativeSqlite } from './nativeSqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('closes a corrupt database, so that it can be deleted', async () => {
  const database: Partial<SQLiteDatabase> = {
    execAsync: jest.fn().mockRejectedValue(new Error('file is not a database')),
    closeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as SQLiteDatabase);

  await expect(nativeSqlite.openDatabase()).rejects.toThrow('file is not a database');

  expect(database.closeAsync).toHaveBeenCalled();
});
