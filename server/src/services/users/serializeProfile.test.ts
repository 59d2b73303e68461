import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();
const { sender: viewer, recipient: friend, conversationId } = await createDirectConversation(server);
await friend.sendText(conversationId, 'hello');

it.each([
  { route: 'GET /users/:id' },
  { route: 'POST /users/profiles', body: { userIds: [friend.userId] } },
  { route: 'GET /contacts' },
  { route: 'GET /friend-requests' },
  { route: 'GET /conversations' },
])('returns the profile without the e-mail address from $route', async ({ route, body }) => {
  const json = JSON.stringify(await viewer.callRoute(route.replace(':id', friend.userId), body));

  expect(json).toContain(String(friend.account.numericId));
  expect(json).not.toContain(friend.address);
});
