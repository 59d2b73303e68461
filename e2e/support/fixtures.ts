import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { startTestServer, type TestServer } from '@tern/dev/server/startTestServer';
import express from 'express';

import { signIn } from './actions';
import { EXPORT_DIRECTORY } from './exportPreview';

// Chromium logs these itself for a refused or offline request; they do not come from the app.
const BROWSER_NETWORK_LOG =
  /^(Failed to load resource: (net::|the server responded with a status of 4)|WebSocket connection to)/;

interface WorkerFixtures {
  previewUrl: string;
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
      const staticServer = express().use(express.static(EXPORT_DIRECTORY)).listen(0, '127.0.0.1');
      await once(staticServer, 'listening');
      await provide(`http://127.0.0.1:${(staticServer.address() as AddressInfo).port}`);
      staticServer.close();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ previewUrl }, provide) => {
      const server = await startTestServer({ environment: { ALLOWED_ORIGINS: previewUrl } });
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
