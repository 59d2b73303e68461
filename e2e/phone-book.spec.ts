import { createUser } from '@tern/dev/server/testing/fixtures';

import { getButton, getVisibleText } from './support/actions';
import { answerContactsPermission, openContactsRow } from './support/contacts';
import { expect, test } from './support/fixtures';

test('a denied permission leads to Settings instead of an upload', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server));
  const requestedPaths: string[] = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));
  await openContactsRow(page, 'Phone book match');

  await answerContactsPermission(page, 'denied');

  await expect(getVisibleText(page, 'Allow access to contacts')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  expect(requestedPaths).not.toContain('/users/phone-matches');
});

test('a match can be added under its address-book name', async ({ openPhone, server }) => {
  const leo = await createUser(server, { address: '+442079460456', discoverableByPhone: true });
  const page = await openPhone(await createUser(server));
  await openContactsRow(page, 'Phone book match');
  await answerContactsPermission(page, 'all');

  await getButton(page, 'Add').tap();

  await expect(getButton(page, /^Leo from climbing.*Requested$/)).toBeVisible();
  expect(await leo.callRoute('GET /friend-requests')).toMatchObject([{ status: 'pending' }]);
});
