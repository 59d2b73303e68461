import { fileURLToPath } from 'node:url';

import type { Page } from '@playwright/test';
import type { SeedContext } from '@tern/dev/server/seed/SeedContext';
import { seedServer } from '@tern/dev/server/seed/seedServer';
import type { TestClient } from '@tern/dev/server/testing/TestClient';

import { findAccessibilityViolations } from './accessibility';
import { applyVariant, BASE_VARIANT, getSelectedVariants } from './variants';
import { test as base, expect } from '../support/fixtures';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const TRANSITION_FRAME_COUNT = 22;
const LAYOUT_FRAME_COUNT = 8;
const TYPING_INTERVAL_MS = 2000;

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

async function waitForFrames(page: Page, frameCount: number): Promise<void> {
  await page.evaluate(async (count) => {
    for (let index = 0; index < count; index += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, frameCount);
}

async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => {
      // A lazy image outside the viewport would never complete.
      image.loading = 'eager';
      return image.complete || !image.checkVisibility();
    }),
  );
}

/** Saves `screenshots/<variant>/<name>.png` for each selected variant. An accessibility violation fails the test. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await waitForFrames(page, TRANSITION_FRAME_COUNT);
  for (const variant of getSelectedVariants()) {
    await applyVariant(page, variant);
    await waitForFrames(page, LAYOUT_FRAME_COUNT);
    await waitForImages(page);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant.name}/${name}.png` });
    if (variant.isAudited) {
      expect.soft(await findAccessibilityViolations(page), `${variant.name}/${name}`).toEqual([]);
    }
  }
  await applyVariant(page, BASE_VARIANT);
  await waitForFrames(page, LAYOUT_FRAME_COUNT);
}

/** Repeats the typing event, which would otherwise expire between two variants. */
export async function captureWhileTyping(
  page: Page,
  name: string,
  { client, conversationId }: { client: TestClient; conversationId: string },
): Promise<void> {
  await client.sendEvent('conversation:typing', { conversationId });
  const timer = setInterval(() => void client.sendEvent('conversation:typing', { conversationId }), TYPING_INTERVAL_MS);
  await captureScreen(page, name).finally(() => clearInterval(timer));
}

export { expect };
