import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqliteWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Sqlite } from '@/adapters/Sqlite';

import { createSqlJsSqlite } from '../mobile/createSqlJsSqlite';

/**
 * Unlike a phone, sql.js reads the whole database on opening and writes all of it on each commit. So that the benchmark
 * can exclude both, each opening is measured, and with `?deferSave` the write waits for `window.saveDatabase()`.
 */
export function createBrowserSqlite(deviceKey: string): Sqlite {
  const databaseKey = `database:${deviceKey}`;
  const isSaveDeferred = new URLSearchParams(location.search).has('deferSave');
  const sqlite = createSqlJsSqlite(initSqlJs({ locateFile: () => sqliteWasmUrl }), {
    readBytes: () => get(databaseKey),
    async writeBytes(exportBytes) {
      if (isSaveDeferred) {
        Object.assign(window, { saveDatabase: () => set(databaseKey, exportBytes()) });
      } else {
        await set(databaseKey, exportBytes());
      }
    },
    deleteBytes: () => del(databaseKey),
  });

  return {
    ...sqlite,
    async openDatabase() {
      const start = performance.now();
      const connection = await sqlite.openDatabase();
      performance.measure('openDatabase', { start });
      return connection;
    },
  };
}
