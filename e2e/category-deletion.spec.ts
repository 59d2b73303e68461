import { createCategory } from '@tern/dev/server/testing/contacts';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { createFriend } from '@tern/dev/server/testing/groups';

import { getButton } from './support/actions';
import { confirmDialog, openContactsRow } from './support/contacts';
import { expect, test } from './support/fixtures';

test('deleting a category moves its 3 contacts to Friends', async ({ openPhone, server }) => {
  const owner = await createUser(server);
  const members = await Promise.all(['Bob', 'Carol', 'Dana'].map((name) => createFriend(server, owner, name)));
  await createCategory(owner, 'Work', members);
  const page = await openPhone(owner);
  await openContactsRow(page, 'Manage categories');

  await getButton(page, 'Work 3 contacts').tap();
  await page.getByRole('menuitem', { name: 'Delete category' }).tap();
  await confirmDialog(page, 'Delete');
  await getButton(page, 'Back').tap();

  await expect(getButton(page, 'Friends 3')).toBeVisible();
  await expect(getButton(page, /^Work/)).toBeHidden();
});
