import type { Page } from '@playwright/test';
import { drawLandscape } from '@tern/dev/server/seed/drawLandscape';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { createFriend } from '@tern/dev/server/testing/groups';
import { postMoment } from '@tern/dev/server/testing/moments';

import { captureScreen, expect, test } from './fixtures';
import { getButton, getField, getVisibleText, openTab } from '../support/actions';
import { choosePhotos } from '../support/photos';

async function scrollFeed(page: Page, scrollTop: number) {
  await page.getByTestId('moment-list').evaluate((list, top) => Object.assign(list, { scrollTop: top }), scrollTop);
}

test('moments', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openTab(page, 'Moments');
  await expect(getButton(page, 'Photo 6 of 6').locator('img[src^="blob:"]')).toBeVisible();
  await captureScreen(page, 'moments');

  await scrollFeed(page, 950);
  const momentId = await postMoment(people.sam);
  await expect(getButton(page, 'New moments')).toBeVisible();
  await captureScreen(page, 'moments-scrolled');
  await people.sam.callRoute(`DELETE /moments/${momentId}`);

  await getButton(page, 'Activity').tap();
  await expect(getButton(page, /Replied to your comment/)).toBeVisible();
  await captureScreen(page, 'moments-activity');

  await getButton(page, /^Omar Haddad.*Commented/).tap();
  await page.getByTestId('comment').getByRole('button', { name: 'Translate' }).tap();
  await expect(page.getByTestId('translation')).toBeVisible();
  await getButton(page, 'Reply').tap();
  await getField(page, 'Add a comment').fill('See you tomorrow!');
  await captureScreen(page, 'moment-detail');

  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
  await scrollFeed(page, 0);
  await page.getByRole('link', { name: 'Moments of Lucía Ortega' }).tap();
  await captureScreen(page, 'moments-timeline');

  await getButton(page, 'Photo 5 of 6').tap();
  await captureScreen(page, 'moment-photo');
});

test('new moment', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openTab(page, 'Moments');
  await getButton(page, 'New moment').tap();
  await captureScreen(page, 'moment-compose-empty');

  await getField(page, 'What’s happening?').fill('Offsite day two. Best whiteboard we have ever had.');
  await choosePhotos(getButton(page, 'Add photos'), [await drawLandscape('morning'), await drawLandscape('desert')]);
  await page.getByRole('radio', { name: 'Selected categories' }).tap();
  await page.getByRole('checkbox', { name: 'Work' }).tap();
  await expect(getVisibleText(page, '2 of 9')).toBeVisible();
  await captureScreen(page, 'moment-compose');

  await page.route('**/moments', (route) => route.abort());
  await getButton(page, 'Post').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await getButton(page, 'Back').tap();
  await captureScreen(page, 'moment-post-failed');

  await page.context().setOffline(true);
  await getButton(page, 'Open draft').tap();
  await getButton(page, 'Post').tap();
  await captureScreen(page, 'moment-posting-offline');

  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Back').tap();
  await captureScreen(page, 'moments-offline');
});

test('moments without data', async ({ openPhone, server }) => {
  const user = await createUser(server, { displayName: 'Noor Rahman' });
  const friend = await createFriend(server, user, 'Elias Berg');
  const page = await openPhone(user);
  await page.route('**/moments', () => undefined);
  await openTab(page, 'Moments');
  await captureScreen(page, 'moments-loading');

  await page.route('**/moments', (route) => route.abort());
  await page.reload();
  await openTab(page, 'Moments');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'moments-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').tap();
  await expect(getVisibleText(page, 'Share your first moment')).toBeVisible();
  await captureScreen(page, 'moments-empty');

  await getButton(page, 'Activity').tap();
  await expect(getVisibleText(page, 'No activity yet')).toBeVisible();
  await captureScreen(page, 'moments-activity-empty');

  await getButton(page, 'Back').tap();
  const momentId = await postMoment(friend, { text: 'Anyone up for a swim on Sunday?' });
  await getButton(page, 'Comment').tap();
  await captureScreen(page, 'moment-detail-empty');

  await friend.callRoute(`DELETE /moments/${momentId}`);
  await expect(getVisibleText(page, 'Moment not available')).toBeVisible();
  await captureScreen(page, 'moment-unavailable');
});
