import type { Page } from '@playwright/test';
import { formatDeviceLinkPayload } from '@tern/protocol';

import { getButton, getField, openTab } from './actions';
import type { ChosenFile } from './files';

/** Taps the row of the Me tab that starts with `title`. */
export async function openMeRow(page: Page, title: string): Promise<void> {
  await openTab(page, 'Me');
  await getButton(page, new RegExp(`^${title}`)).tap();
}

export async function chooseFile(page: Page, menuItemName: string, file: ChosenFile): Promise<void> {
  const menuItem = page.getByRole('menuitem', { name: menuItemName, exact: true });
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), menuItem.tap()]);
  await fileChooser.setFiles(file);
}

/** Opens Link by QR from Welcome, and returns the text of its QR code. */
export async function showLinkCode(page: Page): Promise<string> {
  const [response] = await Promise.all([
    page.waitForResponse('**/auth/device-links'),
    getButton(page, 'Link by QR').tap(),
  ]);
  return formatDeviceLinkPayload((await response.json()).code);
}

export async function scanDevice(page: Page, payload: string): Promise<void> {
  await getButton(page, 'New').tap();
  await page.getByRole('menuitem', { name: 'Scan device' }).tap();
  await getField(page, 'QR payload').fill(payload);
}
