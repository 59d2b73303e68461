import type { Page } from '@playwright/test';
import { drawLandscape } from '@tern/dev/server/seed/drawLandscape';

import { captureScreen, expect, test } from './fixtures';
import { applyVariant, BASE_VARIANT } from './variants';
import { getButton, getField, getVisibleText, openChat, openTab } from '../support/actions';
import { choosePhotos, denyCamera } from '../support/photos';

async function openSharedMedia(page: Page, title: string): Promise<void> {
  await openChat(page, title);
  await getButton(page, 'Chat options').tap();
  await getButton(page, 'Photos, files and links').tap();
}

test('photo messages', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openChat(page, 'Jonas Weber');
  await expect(getButton(page, 'Photo 5 of 5').locator('img[src^="blob:"]')).toBeVisible();
  await captureScreen(page, 'photo-messages');

  await getButton(page, 'Photo 2 of 5').tap();
  await captureScreen(page, 'photo-viewer');

  await getButton(page, 'Zoom').tap();
  await captureScreen(page, 'photo-viewer-zoomed');

  await getButton(page, 'Close').tap();
  await denyCamera(page);
  await getButton(page, 'Attach').tap();
  await getButton(page, 'Camera').tap();
  await captureScreen(page, 'photo-camera-denied');

  await getButton(page, 'Cancel').tap();
  const images = [
    drawLandscape('sunset', { width: 900, height: 1200 }),
    drawLandscape('morning'),
    drawLandscape('night'),
  ];
  await choosePhotos(getButton(page, 'Photos'), await Promise.all(images));
  await getField(page, 'Add a caption').fill('The same lake last autumn');
  await captureScreen(page, 'photo-preview');

  await getButton(page, 'Close').tap();
  await captureScreen(page, 'photo-discard');

  await getButton(page, 'Cancel').tap();
  await page.context().setOffline(true);
  await getButton(page, 'Send').tap();
  await expect(getButton(page, 'Cancel upload')).toHaveCount(3);
  await captureScreen(page, 'photo-uploading');

  await page.route('**/uploads', (route) => route.fulfill({ status: 404, json: { code: 'not_found', message: '' } }));
  await page.context().setOffline(false);
  await expect(getButton(page, 'Cancel upload')).toHaveCount(0);
  await captureScreen(page, 'photo-failed');
});

test('shared media', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openSharedMedia(page, 'Jonas Weber');
  await expect(getButton(page, /^Photo, /)).toHaveCount(6);
  await captureScreen(page, 'shared-photos');
  await openTab(page, 'Files');
  await expect(getVisibleText(page, 'No files yet')).toBeVisible();
  await captureScreen(page, 'shared-files-empty');

  await page.reload();
  await page.route(/\/media\?type=photos/, () => undefined);
  await openSharedMedia(page, 'Linh Tran');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'shared-photos-loading');
  await openTab(page, 'Files');
  await captureScreen(page, 'shared-files');
  await page.context().setOffline(true);
  await openTab(page, 'Links');
  await expect(getVisibleText(page, 'example.org')).toBeVisible();
  await captureScreen(page, 'shared-links-offline');
});

test('shared photos start at the right edge in Arabic', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openSharedMedia(page, 'Jonas Weber');
  const firstPhoto = await getButton(page, /^Photo, /)
    .first()
    .elementHandle();

  await applyVariant(page, { ...BASE_VARIANT, language: 'ar' });

  await expect
    .poll(() => firstPhoto?.evaluate((photo) => photo.getBoundingClientRect().right))
    .toBe(BASE_VARIANT.viewport.width);
});
