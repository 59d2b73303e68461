import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { startTestServer, type TestServer } from '@tern/dev/server/startTestServer';

import { signIn } from './actions';
import { servePreview } from './servePreview';

// Chromium logs these itself for a refused or offline request; they do not come from the app.
const BROWSER_NETWORK_LOG =
  /^(Failed to load resource: (net::|the server responded with a status of 4)|WebSocket connection to)/;

interface WorkerFixtures {
  previewUrl: string;
  serverEnvironment: Record<string, string>;
  server: TestServer;
}

interface TestFixtures {
  /** Opens the app on a new phone: signed in as `user`, or freshly installed without one. */
  openPhone: (user?: { address: string }) => Promise<Page>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const preview = await servePreview();
      await provide(preview.url);
      preview.close();
    },
    { scope: 'worker' },
  ],

  serverEnvironment: [{}, { scope: 'worker' }],

  server: [
    async ({ previewUrl, serverEnvironment }, provide) => {
      const server = await startTestServer({ environment: { ALLOWED_ORIGINS: previewUrl, ...serverEnvironment } });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  openPhone: async ({ browser, previewUrl, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await provide(async (user) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !BROWSER_NETWORK_LOG.test(message.text())) {
          consoleErrors.push(message.text());
        }
      });
      await page.goto(`${previewUrl}/?apiPort=${new URL(server.url).port}`);
      if (user) {
        await signIn(page, user.address);
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    server.clock.setTime(new Date());
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
