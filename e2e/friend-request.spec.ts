import { createUser } from '@tern/dev/server/testing/fixtures';

import { getButton, getField, getVisibleText, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

test('an accepted request puts each user under Friends in the Contacts of the other', async ({ openPhone, server }) => {
  const [alice, bob] = await Promise.all([
    createUser(server, { displayName: 'Alice' }),
    createUser(server, { displayName: 'Bob' }),
  ]);
  const [alicePage, bobPage] = await Promise.all([openPhone(alice), openPhone(bob)]);

  await openTab(alicePage, 'Contacts');
  await getButton(alicePage, 'Add friend').tap();
  await getField(alicePage, 'ID, phone or e-mail').fill(String(bob.account.numericId));
  await getButton(alicePage, 'Search').tap();
  await getButton(alicePage, 'Send request').tap();
  await openTab(bobPage, 'Contacts');
  await getButton(bobPage, 'Friend requests 1 new request').tap();
  await getButton(bobPage, 'Accept').tap();

  for (const [page, friendName] of [
    [alicePage, 'Bob'],
    [bobPage, 'Alice'],
  ] as const) {
    await getButton(page, 'Back').tap();
    await expect(getButton(page, 'Friends 1')).toBeVisible();
    await expect(getVisibleText(page, friendName)).toBeVisible();
  }
});

test('a withdrawn request clears the badge of its recipient', { tag: '@extended' }, async ({ openPhone, server }) => {
  const [alice, bob] = await Promise.all([createUser(server), createUser(server)]);
  await alice.callRoute('POST /friend-requests', { toUserId: bob.userId });
  const [alicePage, bobPage] = await Promise.all([openPhone(alice), openPhone(bob)]);
  await expect(bobPage.getByLabel('1 new request')).toBeVisible();

  await openTab(alicePage, 'Contacts');
  await getButton(alicePage, 'Friend requests').tap();
  await openTab(alicePage, 'Sent');
  await getButton(alicePage, 'Withdraw').tap();

  await expect(bobPage.getByLabel('1 new request')).toBeHidden();
});
