import { createDirectConversation, createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

async function createNicknamedFriend() {
  const { sender: owner, recipient: friend } = await createDirectConversation(server);
  await owner.callRoute(`PATCH /contacts/${friend.userId}`, { nickname: 'Bobby' });
  return { owner, friend };
}

it.each([
  { update: { nickname: '  Big\nBob ' }, expectedNickname: 'Big Bob' },
  { update: { nickname: '  ' }, expectedNickname: null },
  { update: { categoryId: null }, expectedNickname: 'Bobby' },
])('has the nickname $expectedNickname after $update', async ({ update, expectedNickname }) => {
  const { owner, friend } = await createNicknamedFriend();

  await owner.callRoute(`PATCH /contacts/${friend.userId}`, update);

  expect(await owner.callRoute('GET /contacts')).toMatchObject([{ nickname: expectedNickname }]);
});

it('does not show the nickname to the friend', async () => {
  const { friend } = await createNicknamedFriend();

  expect(await friend.callRoute('GET /contacts')).toMatchObject([{ nickname: null }]);
});

it('refuses a nickname for a stranger', async () => {
  const [user, stranger] = await Promise.all([createUser(server), createUser(server)]);

  const response = await user.sendRequest(`PATCH /contacts/${stranger.userId}`, { nickname: 'Bobby' });

  expect(response).toMatchObject({ body: { code: 'not_friends' } });
});
