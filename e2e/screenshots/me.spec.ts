import type { Page } from '@playwright/test';
import { createUser } from '@tern/dev/server/testing/fixtures';

import { captureScreen, expect, test } from './fixtures';
import { getButton, getField, getVisibleText, openChat, openTab } from '../support/actions';
import { openMeRow } from '../support/devices';

async function captureAndGoBack(page: Page, name: string) {
  await captureScreen(page, name);
  await getButton(page, 'Back').tap();
}

test('me', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openTab(page, 'Me');
  await captureScreen(page, 'me');

  for (const title of ['Translation', 'Notifications', 'Privacy', 'Appearance']) {
    await openMeRow(page, title);
    await captureAndGoBack(page, `me-${title.toLowerCase()}`);
  }

  await openMeRow(page, 'Language');
  await captureScreen(page, 'me-language');
  await page.getByRole('radio', { name: 'Arabic' }).tap();
  await captureScreen(page, 'me-language-restart');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Back').tap();

  await getButton(page, 'Sign out').tap();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'me-sign-out');

  await getButton(page, 'Cancel').tap();
  await page.context().setOffline(true);
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'me-offline');
});

test('profile', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openMeRow(page, 'Maya Lindqvist');
  await captureScreen(page, 'me-profile');

  await getButton(page, /^Phone number/).tap();
  await getField(page, 'Phone number').fill('020 7946 0123');
  await getField(page, 'Current password').fill('wrong password');
  await getButton(page, 'Send code').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureAndGoBack(page, 'me-change-phone');

  await getButton(page, 'Change password').tap();
  await captureAndGoBack(page, 'me-change-password');

  await getButton(page, 'Change photo').tap();
  await expect(page.getByRole('menu')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'me-change-photo');
});

test('storage', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openChat(page, 'Saved messages');
  await getButton(page, 'Download Boarding pass.pdf').tap();
  await expect(getButton(page, 'Open Boarding pass.pdf')).toBeVisible();
  await captureAndGoBack(page, 'saved-messages');
  await openChat(page, 'Lucía Ortega');
  await getButton(page, 'Back').tap();

  await openMeRow(page, 'Storage');
  await expect(getVisibleText(page, /^\d+ files from you/)).toBeVisible();
  await captureScreen(page, 'me-storage');

  await getButton(page, /^Clear cache/).tap();
  await captureScreen(page, 'me-storage-clear');
});

test('new account', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server));
  await openMeRow(page, 'Saved messages');
  await expect(getVisibleText(page, 'Your own space')).toBeVisible();
  await captureAndGoBack(page, 'saved-messages-empty');

  await openMeRow(page, 'Delete account');
  await captureScreen(page, 'me-delete-account');

  await getButton(page, 'Use a code instead').tap();
  await getButton(page, 'Delete account').tap();
  await captureScreen(page, 'me-delete-account-confirm');
});
