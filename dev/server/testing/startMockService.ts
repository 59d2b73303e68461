import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express, { type Request, type RequestHandler } from 'express';
import { onTestFinished } from 'vitest';

interface MockService {
  url: string;
  requests: Pick<Request, 'method' | 'path' | 'headers' | 'body'>[];
}

/** Starts a loopback HTTP server that records its JSON requests, and lasts for the current Vitest test. */
export async function startMockService(handler: RequestHandler): Promise<MockService> {
  const requests: MockService['requests'] = [];
  const app = express().use(express.json({ limit: '5mb' }));
  app.use((request, _response, next) => {
    requests.push({
      method: request.method,
      path: request.path,
      headers: request.headers,
      body: request.body as unknown,
    });
    next();
  }, handler);

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
