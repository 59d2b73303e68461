import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

import { requireConversationAccess } from '../conversations/conversationAccess';

const server = await startSuiteServer();

it.each(['DELETE /contacts', 'PUT /blocks', 'DELETE /blocks'])('raises lockVersion on %s', async (route) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);

  await sender.callRoute(`${route}/${recipient.userId}`);

  const access = await requireConversationAccess(server.context.database, { conversationId, userId: sender.userId });
  expect(access.conversation.lockVersion).toBe(1);
});
