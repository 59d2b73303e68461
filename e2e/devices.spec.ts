import { createUser } from '@tern/dev/server/testing/fixtures';

import { getButton, getMessage, getVisibleText, openChat, openTab, sendText } from './support/actions';
import { confirmDialog } from './support/contacts';
import { openMeRow, scanDevice, showLinkCode } from './support/devices';
import { expect, test } from './support/fixtures';

test('confirming a scanned QR code signs the new device in', async ({ openPhone, server }) => {
  const user = await createUser(server);
  const [page, newPage] = await Promise.all([openPhone(user), openPhone()]);

  await scanDevice(page, await showLinkCode(newPage));
  await getButton(page, 'Link device').tap();

  await openTab(newPage, 'Me');
  await expect(getVisibleText(newPage, `ID ${user.account.numericId}`)).toBeVisible();
});

test('a remote sign-out returns the other device to Welcome', async ({ openPhone, server }) => {
  const user = await createUser(server);
  const [page, otherPage] = await Promise.all([openPhone(user), openPhone(user)]);

  await openMeRow(page, 'My devices');
  await getButton(page, /^Browser preview Online/).tap();
  await page.getByRole('menuitem', { name: 'Sign out' }).tap();
  await confirmDialog(page, 'Sign out');

  await expect(getButton(otherPage, 'Sign in')).toBeVisible();
});

test('a note in Saved messages appears on the other device', { tag: '@extended' }, async ({ openPhone, server }) => {
  const user = await createUser(server);
  const [page, otherPage] = await Promise.all([openPhone(user), openPhone(user)]);

  await openMeRow(page, 'Saved messages');
  await sendText(page, 'Gate B12');

  await openChat(otherPage, 'Saved messages');
  await expect(getMessage(otherPage, 'Gate B12')).toBeVisible();
});
