import { listDevices, queueTransfer, TEST_TABLET } from '@tern/dev/server/testing/devices';
import { addDevice, createUser } from '@tern/dev/server/testing/fixtures';
import { formatDeviceLinkPayload, type DeviceLink } from '@tern/protocol';

import { captureScreen, expect, test } from './fixtures';
import { getButton, getField, getVisibleText } from '../support/actions';
import { chooseFile, openMeRow, scanDevice, showLinkCode } from '../support/devices';

const MEBIBYTE = 1024 ** 2;

test('my devices', async ({ openPhone, people }) => {
  const earlierPreviews = (await listDevices(people.maya)).filter((device) => device.name === 'Browser preview');
  await Promise.all(earlierPreviews.map((device) => people.maya.callRoute(`DELETE /devices/${device.id}`)));
  const page = await openPhone(people.maya);
  await openMeRow(page, 'My devices');
  await expect(getVisibleText(page, 'Failed at 41%')).toBeVisible();
  await captureScreen(page, 'devices');

  await getButton(page, /^IMG_2041/).tap();
  await expect(page.getByRole('menu')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'devices-transfer-menu');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Transfer').first().tap();
  await expect(page.getByRole('menuitem', { name: 'Camera' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'devices-send');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Options for Work Pixel').tap();
  await expect(page.getByRole('menuitem', { name: 'Sign out' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'devices-menu');
  await page.getByRole('menuitem', { name: 'Sign out' }).tap();
  await captureScreen(page, 'devices-sign-out');
});

test('transfers', async ({ openPhone, server }) => {
  const tablet = await createUser(server, { device: TEST_TABLET });
  const workPhone = await addDevice(tablet, { name: 'Work Pixel', platform: 'android' });
  await tablet.callEvent('presence:update', { isOnline: true });
  const page = await openPhone(tablet);
  const previewId = (await listDevices(tablet)).at(-1)?.id ?? '';
  await tablet.callRoute(`PATCH /devices/${previewId}`, { name: 'Maya’s phone' });
  await openMeRow(page, 'My devices');
  await expect(getVisibleText(page, 'No transfers yet')).toBeVisible();
  await captureScreen(page, 'devices-no-transfers');

  async function transferFile(name: string, mimeType: string, sizeBytes: number) {
    await getButton(page, 'Transfer').first().tap();
    await chooseFile(page, 'File', { name, mimeType, buffer: Buffer.alloc(sizeBytes) });
  }

  await page.route('**/uploads', (route) => route.continue({ postData: '{}' }), { times: 1 });
  await transferFile('Demo.mov', 'video/quicktime', 1024);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await queueTransfer(workPhone, previewId, { fileName: 'Budget.xlsx', content: Buffer.alloc(86 * 1024) });
  await transferFile('Brand assets.zip', 'application/zip', 1024);
  // A request that is neither continued nor aborted stays pending, which holds the progress bar still.
  await page.route('**/uploads/*', async (route) => {
    if (Number(route.request().headers()['upload-offset']) < MEBIBYTE) {
      await route.continue();
    }
  });
  await transferFile('Lease agreement.pdf', 'application/pdf', 3 * MEBIBYTE);
  await expect(getVisibleText(page, /^[12](\.\d)?\sMB of 3\sMB/)).toBeVisible();
  await captureScreen(page, 'devices-transfers');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Waiting for network')).toBeVisible();
  await captureScreen(page, 'devices-offline');
});

test('link by QR', async ({ openPhone }) => {
  const page = await openPhone();
  await showLinkCode(page);
  await captureScreen(page, 'link-device');

  await getButton(page, 'Back').tap();
  await page.context().setOffline(true);
  await getButton(page, 'Link by QR').tap();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'link-device-offline');
});

test('scan device', async ({ openPhone, server }) => {
  const user = await createUser(server);
  const { code } = await user.callRoute<DeviceLink>('POST /auth/device-links', { device: TEST_TABLET });
  await user.callRoute('DELETE /session');
  const page = await openPhone(user);

  await scanDevice(page, formatDeviceLinkPayload('x'.repeat(code.length)));
  await expect(getButton(page, 'Scan again')).toBeVisible();
  await captureScreen(page, 'link-device-expired');

  await getButton(page, 'Scan again').tap();
  await getField(page, 'QR payload').fill(formatDeviceLinkPayload(code));
  await expect(getButton(page, 'Link device')).toBeVisible();
  await captureScreen(page, 'link-device-confirm');

  await getButton(page, 'Cancel').tap();
  await openMeRow(page, 'My devices');
  await expect(getVisibleText(page, 'Add a second device')).toBeVisible();
  await captureScreen(page, 'devices-single');
});
