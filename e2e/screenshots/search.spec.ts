import { createUser } from '@tern/dev/server/testing/fixtures';

import { captureScreen, expect, test } from './fixtures';
import { getButton, getField, getVisibleText, openChat } from '../support/actions';
import { searchInChat } from '../support/chatActions';

test('search', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await getButton(page, 'Search').tap();
  await expect(getVisibleText(page, 'Recent chats')).toBeVisible();
  await captureScreen(page, 'search-recent');

  await getField(page, 'Search').fill('sam');
  await expect(getVisibleText(page, 'Messages')).toBeVisible();
  await captureScreen(page, 'search');

  await getField(page, 'Search').fill('review');
  await expect(getVisibleText(page, 'Files')).toBeVisible();
  await captureScreen(page, 'search-files');

  await getField(page, 'Search').fill('zeppelin');
  await expect(getVisibleText(page, 'No results')).toBeVisible();
  await captureScreen(page, 'search-empty');

  await page.route('**/search', () => undefined);
  await getField(page, 'Search').fill('tapas');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'search-loading');

  await page.unrouteAll();
  await page.context().setOffline(true);
  await getField(page, 'Search').fill('la');
  await expect(getVisibleText(page, /^Showing only/)).toBeVisible();
  await captureScreen(page, 'search-offline');
});

test('search on a new account', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server));
  await getButton(page, 'Search').tap();
  await expect(getVisibleText(page, 'Search Tern')).toBeVisible();
  await captureScreen(page, 'search-intro');
});

test('search in a chat', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openChat(page, 'Chen Wei');
  await searchInChat(page, '明天');
  await getButton(page, 'Older result').tap();
  await expect(getVisibleText(page, '2 of 2')).toBeVisible();
  await captureScreen(page, 'search-in-chat');
});
