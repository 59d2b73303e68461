import { listDevices, TEST_TABLET } from '@tern/dev/server/testing/devices';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { requireSuccess, sendRequest } from '@tern/dev/server/testing/sendRequest';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { DeviceLink, DeviceLinkResult } from '@tern/protocol';
import { expect, it } from 'vitest';

const server = await startSuiteServer();
const EXPIRED_RESPONSE = { status: 404, body: { code: 'device_link_expired' } };

async function createLink() {
  const user = await createUser(server);
  const body = { device: TEST_TABLET };
  const link = requireSuccess(await sendRequest<DeviceLink>(server.url, 'POST /auth/device-links', { body }));
  return { user, link, approvalRoute: `POST /device-links/${link.code}/approval` };
}

function collectSession(link: DeviceLink) {
  return sendRequest<DeviceLinkResult>(server.url, 'POST /auth/sign-in/device-link', { body: link });
}

it('describes the new device to the scanning one', async () => {
  const { user, link } = await createLink();

  expect(await user.callRoute(`GET /device-links/${link.code}`)).toEqual(TEST_TABLET);
});

it('grants no session for a code that was scanned but not approved', async () => {
  const { user, link } = await createLink();

  await user.callRoute(`GET /device-links/${link.code}`);

  expect(await collectSession(link)).toEqual({ status: 200, body: { grant: null } });
});

it('signs the new device in to the approving account', async () => {
  const { user, link, approvalRoute } = await createLink();

  await user.callRoute(approvalRoute);

  expect((await collectSession(link)).body.grant?.account.id).toBe(user.userId);
});

it('grants no session to someone who knows only the QR code', async () => {
  const { user, link, approvalRoute } = await createLink();
  await user.callRoute(approvalRoute);

  expect(await collectSession({ code: link.code, secret: link.code })).toMatchObject(EXPIRED_RESPONSE);
});

it('grants one session to concurrent collections', async () => {
  const { user, link, approvalRoute } = await createLink();
  await user.callRoute(approvalRoute);

  await Promise.all([collectSession(link), collectSession(link), collectSession(link)]);

  expect(await listDevices(user)).toHaveLength(2);
});

it('refuses a second approval', async () => {
  const { user, approvalRoute } = await createLink();
  const otherUser = await createUser(server);
  await user.callRoute(approvalRoute);

  expect(await otherUser.sendRequest(approvalRoute)).toMatchObject(EXPIRED_RESPONSE);
});

it('refuses an approval after 2 minutes', async () => {
  const { user, approvalRoute } = await createLink();

  server.clock.advanceSeconds(120);

  expect(await user.sendRequest(approvalRoute)).toMatchObject(EXPIRED_RESPONSE);
});

it('keeps a late approval collectable past the 2 minutes', async () => {
  const { user, link, approvalRoute } = await createLink();
  server.clock.advanceSeconds(110);
  await user.callRoute(approvalRoute);

  server.clock.advanceSeconds(20);

  expect((await collectSession(link)).body.grant?.account.id).toBe(user.userId);
});

it('voids the approval of a device that has since been signed out', async () => {
  const { user, link, approvalRoute } = await createLink();
  await user.callRoute(approvalRoute);

  await user.callRoute('DELETE /session');

  expect(await collectSession(link)).toMatchObject(EXPIRED_RESPONSE);
});

it('refuses an approval without a session', async () => {
  const { approvalRoute } = await createLink();

  expect(await sendRequest(server.url, approvalRoute)).toMatchObject({ status: 401 });
});
