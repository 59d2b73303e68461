import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

import { EXPORT_DIRECTORY } from './exportPreview';

/** Serves the exported preview on a free loopback port. */
export async function servePreview(): Promise<{ url: string; close: () => void }> {
  const staticServer = express().use(express.static(EXPORT_DIRECTORY)).listen(0, '127.0.0.1');
  await once(staticServer, 'listening');
  return { url: `http://127.0.0.1:${(staticServer.address() as AddressInfo).port}`, close: () => staticServer.close() };
}
