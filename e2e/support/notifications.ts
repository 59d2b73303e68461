import { expect, type Locator, type Page } from '@playwright/test';

/** Sets the preview's stand-in for the system permission, and restarts the app until it is connected again. */
export async function setNotificationPermission(page: Page, permission: 'granted' | 'denied'): Promise<void> {
  await page.addInitScript((value) => sessionStorage.setItem('notificationPermission', value), permission);
  await page.reload({ waitUntil: 'commit' });
  await page.waitForResponse('**/conversations');
  await expect(page.getByRole('tab', { name: 'Chats' })).toBeVisible();
}

export function getNotificationBanner(page: Page): Locator {
  return page.getByRole('complementary', { name: 'Notification' });
}
