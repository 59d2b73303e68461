import { createDevicePair, listDevices } from '@tern/dev/server/testing/devices';
import {
  createEmailAddress,
  createSessionGrant,
  createUser,
  requestCode,
  TEST_PASSWORD,
} from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import type { IdentityProof } from '@tern/protocol';
import { describe, expect, it } from 'vitest';

const NEW_PASSWORD = 'a new password';

const server = await startSuiteServer({ environment: { RATE_LIMITS: 'passwordFailures=3/900 codeResends=9/60' } });

async function changeAddress(user: TestClient, address: string, password = TEST_PASSWORD) {
  return user.sendRequest('PUT /account/address', { address, password, code: await requestCode(server, address) });
}

function changePassword(user: TestClient, proof: IdentityProof, newPassword = NEW_PASSWORD) {
  return user.sendRequest('PUT /account/password', { proof, newPassword });
}

function checkPassword(user: TestClient, password: string) {
  return user.sendRequest('POST /account/credential-checks', { password });
}

describe('changing an address', () => {
  it.each([createEmailAddress(), '+442079460123'])('allows signing in with %s', async (address) => {
    const user = await createUser(server);

    await changeAddress(user, address);

    expect((await createSessionGrant(server.url, address)).account.id).toBe(user.userId);
  });

  it('ends sign-in with the replaced address', async () => {
    const user = await createUser(server);

    await changeAddress(user, createEmailAddress());

    await expect(createSessionGrant(server.url, user.address)).rejects.toThrow('wrong_credentials');
  });

  it('keeps the e-mail address when a phone number is added', async () => {
    const user = await createUser(server);

    const { body } = await changeAddress(user, '+442079460124');

    expect(body).toMatchObject({ email: user.address, hasPhoneNumber: true });
  });

  it('refuses the address of another account', async () => {
    const [user, owner] = await Promise.all([createUser(server), createUser(server)]);

    expect((await changeAddress(user, owner.address)).body).toMatchObject({ code: 'address_taken' });
  });

  it('refuses a wrong password', async () => {
    const { body } = await changeAddress(await createUser(server), createEmailAddress(), 'wrong');

    expect(body).toMatchObject({ code: 'wrong_password' });
  });

  it('refuses a code that was sent to another address', async () => {
    const user = await createUser(server);
    const change = {
      address: createEmailAddress(),
      password: TEST_PASSWORD,
      code: await requestCode(server, user.address),
    };

    expect(await user.sendRequest('PUT /account/address', change)).toMatchObject({ status: 401 });
  });
});

describe('changing the password', () => {
  it('stores the new password', async () => {
    const user = await createUser(server);

    await changePassword(user, { password: TEST_PASSWORD });

    expect(await checkPassword(user, NEW_PASSWORD)).toMatchObject({ status: 204 });
  });

  it('leaves only the calling device signed in', async () => {
    const { phone } = await createDevicePair(server);

    await changePassword(phone, { password: TEST_PASSWORD });

    expect(await listDevices(phone)).toMatchObject([{ id: phone.grant.deviceId }]);
  });

  it('accepts a code in place of the current password', async () => {
    const user = await createUser(server);
    const proof = { address: user.address, code: await requestCode(server, user.address) };

    expect(await changePassword(user, proof)).toMatchObject({ status: 204 });
  });

  it('refuses a valid code for an address outside the account', async () => {
    const address = createEmailAddress();
    const proof = { address, code: await requestCode(server, address) };

    expect((await changePassword(await createUser(server), proof)).body).toMatchObject({ code: 'wrong_address' });
  });

  it('refuses a new password under 8 characters', async () => {
    const { body } = await changePassword(await createUser(server), { password: TEST_PASSWORD }, 'short');

    expect(body).toMatchObject({ code: 'invalid_request' });
  });

  it('refuses even the right password after too many wrong ones', async () => {
    const user = await createUser(server);
    await Promise.all(['first', 'second', 'third'].map((password) => checkPassword(user, password)));

    expect((await changePassword(user, { password: TEST_PASSWORD })).body).toMatchObject({ code: 'rate_limited' });
  });
});
