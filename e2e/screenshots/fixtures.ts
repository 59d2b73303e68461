import { fileURLToPath } from 'node:url';

import type { Page } from '@playwright/test';
import type { SeedContext } from '@tern/dev/server/seed/SeedContext';
import { seedServer } from '@tern/dev/server/seed/seedServer';

import { test as base, expect } from '../support/fixtures';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const SETTLING_FRAME_COUNT = 30;

/** `people` are the seed's users. The tests of a worker share them, so a test leaves their data as it was. */
export const test = base.extend<object, { people: SeedContext['clients'] }>({
  people: [
    async ({ server }, provide) => {
      const clients = await seedServer(server);
      await clients.lucia.sendEvent('presence:update', { isOnline: true });
      await clients.chen.sendEvent('presence:update', { isOnline: true });
      await provide(clients);
    },
    { scope: 'worker' },
  ],
});

/** Saves `screenshots/<variant>/<name>.png` once transitions have ended and images have been drawn. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, SETTLING_FRAME_COUNT);
  // A lazy image outside the viewport would never complete.
  await page.locator('img').evaluateAll((images) => images.forEach((image) => image.setAttribute('loading', 'eager')));
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => image.complete || !image.checkVisibility()),
  );
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
}

export { expect };
