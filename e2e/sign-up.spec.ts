import type { Page } from '@playwright/test';
import { createEmailAddress, createUser } from '@tern/dev/server/testing/fixtures';

import { getButton, getField, getVisibleText, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

async function fillDetails(page: Page, address: string) {
  await getButton(page, 'Create an account').tap();
  await getField(page, 'Your name').fill('Noor Rahman');
  await getField(page, 'Phone or e-mail').fill(address);
  await getField(page, 'Password').fill('a long password');
}

async function submitDetails(page: Page) {
  await getButton(page, 'Continue').tap();
  await expect(getField(page, 'Six-digit code')).toBeVisible();
}

test('a new account opens on empty Chats', async ({ openPhone, server }) => {
  const page = await openPhone();
  const address = createEmailAddress();

  await fillDetails(page, address);
  await submitDetails(page);
  await getField(page, 'Six-digit code').fill(server.codeSender.getLatestCode(address));
  await getButton(page, 'Start chatting').tap();

  await expect(getVisibleText(page, 'No chats yet')).toBeVisible();
});

test('a phone number of the chosen country gets an ID', { tag: '@extended' }, async ({ openPhone, server }) => {
  const page = await openPhone();
  await fillDetails(page, '(202) 555-0142');

  await getButton(page, 'Country: United Kingdom +44').tap();
  await getField(page, 'Search countries').fill('united states');
  await getButton(page, /^United States/).tap();
  await submitDetails(page);
  await getField(page, 'Six-digit code').fill(server.codeSender.getLatestCode('+12025550142'));

  await expect(getVisibleText(page, /^Your ID is \d{8}$/)).toBeVisible();
});

test('a wrong code shows an inline error', { tag: '@extended' }, async ({ openPhone, server }) => {
  const page = await openPhone();
  const address = createEmailAddress();
  await fillDetails(page, address);
  await submitDetails(page);

  await getField(page, 'Six-digit code').fill(
    server.codeSender.getLatestCode(address) === '000000' ? '000 001' : '000 000',
  );

  await expect(page.getByRole('alert')).toContainText('That code isn’t right.');
});

test(
  'an address that has an account can sign in with the same code',
  { tag: '@extended' },
  async ({ openPhone, server }) => {
    const { address } = await createUser(server, { displayName: 'Alice' });
    const page = await openPhone();
    await fillDetails(page, address);
    await submitDetails(page);
    await getField(page, 'Six-digit code').fill(server.codeSender.getLatestCode(address));

    await getButton(page, 'Sign in to that account').tap();

    await openTab(page, 'Me');
    await expect(getVisibleText(page, 'Alice')).toBeVisible();
  },
);
