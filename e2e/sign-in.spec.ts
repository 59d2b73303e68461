import { createUser } from '@tern/dev/server/testing/fixtures';

import { getButton, getField, getVisibleText, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

test('a one-time code signs in', async ({ openPhone, server }) => {
  const { address } = await createUser(server);
  const page = await openPhone();

  await getField(page, 'Phone or e-mail').fill(` ${address.toUpperCase()}`);
  await getButton(page, 'Get a code').tap();
  await expect(getVisibleText(page, 'Check your e-mail')).toBeVisible();
  await getField(page, 'Six-digit code').fill(server.codeSender.getLatestCode(address));

  await expect(getVisibleText(page, 'No chats yet')).toBeVisible();
});

test('a password reset returns the other device to Welcome', { tag: '@extended' }, async ({ openPhone, server }) => {
  const user = await createUser(server);
  const [otherPage, page] = await Promise.all([openPhone(user), openPhone()]);

  await getField(page, 'Phone or e-mail').fill(user.address);
  await getButton(page, 'Forgot password?').tap();
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Continue').tap();
  await expect(getVisibleText(page, 'Check your e-mail')).toBeVisible();
  await getField(page, 'Six-digit code').fill(server.codeSender.getLatestCode(user.address));

  await expect(getButton(otherPage, 'Sign in')).toBeVisible();
});

test('signing out returns to Welcome', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server));

  await openTab(page, 'Me');
  await getButton(page, 'Sign out').tap();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).tap();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
