import type { Page } from '@playwright/test';

import { captureScreen, expect, test } from './fixtures';
import { getButton, getField } from '../support/actions';

/** Overwrites the preview's database file, which idb-keyval keeps under the tab's device key. */
function corruptDatabase(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const request = indexedDB.open('keyval-store');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('keyval', 'readwrite');
    transaction
      .objectStore('keyval')
      .put(new Uint8Array(4096).fill(1), `database:${sessionStorage.getItem('deviceKey')}`);
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
  });
}

test('corrupt database', async ({ openPhone }) => {
  const page = await openPhone();
  await expect(getField(page, 'Password')).toBeVisible();
  await corruptDatabase(page);
  // The app reports the SQLite error to the console, which would fail the test.
  page.removeAllListeners('console');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'restore-failed');

  await getButton(page, 'Reset Tern’s data').tap();
  await captureScreen(page, 'restore-failed-reset');
});
