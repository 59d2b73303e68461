import { randomUUID } from 'node:crypto';

import type { Conversation, SessionGrant, SignUpRequest } from '@tern/protocol';

import type { TestServer } from '../startTestServer';
import { requireSuccess, sendRequest } from './sendRequest';
import { TestClient } from './TestClient';

export const TEST_PASSWORD = 'tern-password';
export const TEST_DEVICE = { name: 'Pixel 9', platform: 'android' } as const;

export interface DirectConversation {
  sender: TestClient;
  recipient: TestClient;
  conversationId: string;
}

export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@example.org`;
}

export async function requestCode(server: TestServer, address: string): Promise<string> {
  requireSuccess(await sendRequest(server.url, 'POST /auth/codes', { body: { address } }));
  return server.codeSender.getLatestCode(address);
}

export function buildSignUpRequest(fields: Partial<SignUpRequest>): Partial<SignUpRequest> {
  return { displayName: 'Test User', password: TEST_PASSWORD, preferredLanguage: 'en', device: TEST_DEVICE, ...fields };
}

/** Signs up a user, and returns their connected first device. */
export async function createUser(server: TestServer, fields: Partial<SignUpRequest> = {}): Promise<TestClient> {
  const { address = createEmailAddress() } = fields;
  const body = buildSignUpRequest({ ...fields, address, code: await requestCode(server, address) });
  const grant = requireSuccess(await sendRequest<SessionGrant>(server.url, 'POST /auth/sign-up', { body }));
  return new TestClient(server.url, address, grant).connectSocket();
}

export async function createSessionGrant(
  serverUrl: string,
  address: string,
  device: SignUpRequest['device'] = TEST_DEVICE,
): Promise<SessionGrant> {
  const body = { address, password: TEST_PASSWORD, device };
  return requireSuccess(await sendRequest<SessionGrant>(serverUrl, 'POST /auth/sign-in/password', { body }));
}

/** Signs in and connects another device of the same user. */
export async function addDevice(
  { serverUrl, address }: TestClient,
  device?: SignUpRequest['device'],
): Promise<TestClient> {
  return new TestClient(serverUrl, address, await createSessionGrant(serverUrl, address, device)).connectSocket();
}

export async function makeFriends(firstUser: TestClient, secondUser: TestClient): Promise<void> {
  await firstUser.callRoute('POST /friend-requests', { toUserId: secondUser.userId });
  await secondUser.callRoute('POST /friend-requests', { toUserId: firstUser.userId });
}

export async function openDirectConversation(user: TestClient, friend: TestClient): Promise<string> {
  return (await user.callRoute<Conversation>(`PUT /conversations/direct/${friend.userId}`)).id;
}

/** Creates two friends, Alice and Bob, and their empty conversation. */
export async function createDirectConversation(server: TestServer): Promise<DirectConversation> {
  const [sender, recipient] = await Promise.all([
    createUser(server, { displayName: 'Alice' }),
    createUser(server, { displayName: 'Bob' }),
  ]);
  await makeFriends(sender, recipient);
  return { sender, recipient, conversationId: await openDirectConversation(sender, recipient) };
}
