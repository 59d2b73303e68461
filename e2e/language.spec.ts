import { createUser } from '@tern/dev/server/testing/fixtures';

import { getButton } from './support/actions';
import { confirmDialog } from './support/contacts';
import { openMeRow } from './support/devices';
import { expect, test } from './support/fixtures';

test('Arabic chosen in Me still applies after a sign-out and a restart', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server));
  await openMeRow(page, 'Language');

  await page.getByRole('radio', { name: 'Arabic' }).tap();
  await confirmDialog(page, 'Restart');
  await expect(page.getByRole('heading', { name: 'اللغة' })).toBeVisible();
  await getButton(page, 'رجوع').tap();
  await getButton(page, 'تسجيل الخروج').tap();
  await confirmDialog(page, 'تسجيل الخروج');
  await expect(getButton(page, 'تسجيل الدخول')).toBeVisible();
  await page.reload();

  await expect(getButton(page, 'تسجيل الدخول')).toHaveCSS('direction', 'rtl');
});
