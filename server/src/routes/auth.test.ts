import { startTestServer } from '@tern/dev/server/startTestServer';
import { sendRequest } from '@tern/dev/server/testing/sendRequest';
import { startMockService } from '@tern/dev/server/testing/startMockService';
import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';

import { createGatewaySmsSender } from '../adapters/smsSender';

function requestCode(serverUrl: string, address: string, forwardedFor: string) {
  return fetch(`${serverUrl}/auth/codes`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor },
    body: JSON.stringify({ address }),
  });
}

it.each([
  ['limits the clients behind a trusted proxy separately', '1', '192.0.2.2', 204],
  ['ignores an address that the client put before the proxy’s', '1', '192.0.2.2, 192.0.2.1', 429],
  ['ignores X-Forwarded-For without a trusted proxy', '0', '192.0.2.2', 429],
])('%s', async (_description, proxyCount, secondForwardedFor, expectedStatus) => {
  const server = await startTestServer({
    environment: { TRUSTED_PROXY_COUNT: proxyCount, RATE_LIMITS: 'codesPerIp=1/3600' },
  });
  onTestFinished(server.close);
  await requestCode(server.url, 'first@example.org', '192.0.2.1');

  const response = await requestCode(server.url, 'second@example.org', secondForwardedFor);

  expect(response.status).toBe(expectedStatus);
});

it('logs a failed delivery without the code that the gateway echoes', async () => {
  const gateway = await startMockService((request, response) => response.status(500).json(request.body));
  const logLines: string[] = [];
  const logger = pino({ level: 'debug', base: null, timestamp: false }, { write: (line) => logLines.push(line) });
  const server = await startTestServer({ dependencies: { logger, smsSender: createGatewaySmsSender(gateway.url) } });
  onTestFinished(server.close);

  await sendRequest(server.url, 'POST /auth/codes', { body: { address: '+442079460123' } });

  const [code] = gateway.requests.flatMap(({ body }) => body.text.match(/\d{6}/));
  expect(logLines.join()).toContain('Code delivery failed');
  expect(logLines.join()).not.toContain(code);
});
