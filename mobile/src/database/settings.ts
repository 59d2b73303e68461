import { defineJsonTable } from './jsonTable';
import type { LocalDatabase } from './openLocalDatabase';

/** One value in the `settings` table. It belongs to this device, and a sign-out deletes it. */
export interface Setting<Value> {
  loadValue: (database: LocalDatabase) => Promise<Value>;
  saveValue: (database: LocalDatabase, value: Value) => Promise<void>;
}

export function defineSetting<Value>(name: string, defaultValue: Value): Setting<Value> {
  const table = defineJsonTable<Value>('settings');
  return {
    loadValue: async (database) =>
      (await database.read((connection) => table.selectValue(connection, name))) ?? defaultValue,
    saveValue: (database, value) => database.write((connection) => table.saveValues(connection, { [name]: value })),
  };
}
