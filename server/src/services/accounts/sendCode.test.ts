import { buildSignUpRequest, createEmailAddress, requestCode } from '@tern/dev/server/testing/fixtures';
import { sendRequest } from '@tern/dev/server/testing/sendRequest';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { afterEach, expect, it, vi } from 'vitest';

const server = await startSuiteServer({
  environment: { LOG_LEVEL: 'silent', RATE_LIMITS: 'codeResends=100/60 codesPerAddress=2/86400' },
});

afterEach(() => vi.restoreAllMocks());

function requestUndeliverableCode(address: string) {
  vi.spyOn(server.codeSender, 'sendMail').mockRejectedValueOnce(new Error('SMTP server is unreachable'));
  return sendRequest(server.url, 'POST /auth/codes', { body: { address } });
}

it('reports a failed delivery', async () => {
  expect(await requestUndeliverableCode(createEmailAddress())).toMatchObject({
    body: { code: 'code_delivery_failed' },
  });
});

it('does not count failed deliveries against the daily limit', async () => {
  const address = createEmailAddress();
  await requestUndeliverableCode(address);
  await requestUndeliverableCode(address);

  expect(await sendRequest(server.url, 'POST /auth/codes', { body: { address } })).toMatchObject({ status: 204 });
});

it('keeps the previous code valid after a failed delivery', async () => {
  const address = createEmailAddress();
  const body = buildSignUpRequest({ address, code: await requestCode(server, address) });

  await requestUndeliverableCode(address);

  expect(await sendRequest(server.url, 'POST /auth/sign-up', { body })).toMatchObject({ status: 201 });
});
