import type { Locator, Page } from '@playwright/test';

/** Taps `button`, and answers the file chooser that it opens with `images`. */
export async function choosePhotos(button: Locator, images: Buffer[]): Promise<void> {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.tap()]);
  await fileChooser.setFiles(
    images.map((buffer, index) => ({ name: `IMG_${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** Drags across the middle of the screen. */
export async function swipeScreen(page: Page, { x = 0, y = 0 }: { x?: number; y?: number }): Promise<void> {
  const center = { x: 195, y: 400 };
  await page.mouse.move(center.x - x / 2, center.y - y / 2);
  await page.mouse.down();
  await page.mouse.move(center.x + x / 2, center.y + y / 2, { steps: 12 });
  await page.mouse.up();
}

/** Chromium denies every permission that is not in the granted list. */
export function denyCamera(page: Page): Promise<void> {
  return page.context().grantPermissions([]);
}
