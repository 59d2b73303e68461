import { createUser } from '@tern/dev/server/testing/fixtures';
import { sendRequest } from '@tern/dev/server/testing/sendRequest';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer({ dependencies: { smsSender: null } });

it('requires a session by default', async () => {
  expect(await sendRequest(server.url, 'GET /conversations')).toMatchObject({
    status: 401,
    body: { code: 'session_invalid' },
  });
});

it('reports that no SMS gateway is configured', async () => {
  expect(await sendRequest(server.url, 'GET /capabilities')).toMatchObject({ body: { sms: false } });
});

it('refuses a phone code without an SMS gateway', async () => {
  const response = await sendRequest(server.url, 'POST /auth/codes', { body: { address: '+442079460123' } });

  expect(response).toMatchObject({ status: 400, body: { code: 'phone_not_supported' } });
});

it('names the limit for an oversized body', async () => {
  const response = await sendRequest(server.url, 'POST /auth/codes', { body: { address: 'a'.repeat(300_000) } });

  expect(response).toMatchObject({ status: 413, body: { message: expect.stringContaining('262144') } });
});

it('answers malformed JSON with 400', async () => {
  const response = await fetch(`${server.url}/auth/codes`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{',
  });

  expect(response.status).toBe(400);
});

it.each([
  { route: 'POST /friend-requests', body: { toUserId: 'x' }, field: 'toUserId' },
  { route: 'POST /account/deletion', body: { proof: {} }, field: 'password' },
  { route: 'GET /conversations/:id/messages', body: undefined, field: 'beforeSeq' },
])('names the invalid field $field of $route', async ({ route, body, field }) => {
  const user = await createUser(server);

  const response = await user.sendRequest(route.replace(':id', user.userId), body);

  expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining(field) } });
});

it('allows no cross-origin request from an unlisted origin', async () => {
  const response = await fetch(`${server.url}/capabilities`, { headers: { Origin: 'https://example.org' } });

  expect(response.headers.has('Access-Control-Allow-Origin')).toBe(false);
});
