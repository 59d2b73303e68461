import type { Route } from '@playwright/test';

import { captureScreen, expect, test } from './fixtures';
import { getButton, getField, getVisibleText } from '../support/actions';
import { answerContactsPermission, openContactsRow } from '../support/contacts';

test('phone book without permission', async ({ openPhone, people }) => {
  const page = await openPhone(people.zoe);
  await openContactsRow(page, 'Phone book match');
  await captureScreen(page, 'phone-book-explanation');

  await answerContactsPermission(page, 'denied');
  await captureScreen(page, 'phone-book-denied');
});

test('phone book matches', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openContactsRow(page, 'Phone book match');
  const heldRequest = new Promise<Route>((resolve) => void page.route('**/phone-matches', resolve, { times: 1 }));
  await answerContactsPermission(page, 'all');
  await captureScreen(page, 'phone-book-progress');

  await (await heldRequest).abort();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'phone-book-error');

  await getButton(page, 'Retry').tap();
  await expect(getButton(page, 'Check again')).toBeVisible();
  await captureScreen(page, 'phone-book-matches');

  await page.route('**/phone-matches', (route) => route.fulfill({ json: [] }));
  await getButton(page, 'Check again').tap();
  await expect(getVisibleText(page, 'No matches yet')).toBeVisible();
  await captureScreen(page, 'phone-book-empty');
});

test('phone book with limited access', async ({ openPhone, people }) => {
  const page = await openPhone(people.zoe);
  await openContactsRow(page, 'Phone book match');
  await answerContactsPermission(page, 'limited');
  await getButton(page, 'Select more').tap();
  await expect(getButton(page, 'Add')).toHaveCount(2);
  await captureScreen(page, 'phone-book-limited');
});

test('QR codes', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openContactsRow(page, 'Scan QR code');
  await captureScreen(page, 'scanner');

  await getField(page, 'QR payload').fill('https://example.org');
  await captureScreen(page, 'scanner-unknown-code');

  await getButton(page, 'My QR code').tap();
  await captureScreen(page, 'my-qr-code');
});

test('scanner without permission', async ({ openPhone, people }) => {
  const page = await openPhone(people.zoe);
  await page.evaluate(() => sessionStorage.setItem('qrCameraPermission', 'denied'));
  await openContactsRow(page, 'Scan QR code');
  await captureScreen(page, 'scanner-denied');
});
