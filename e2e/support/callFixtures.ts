import type { Page } from '@playwright/test';
import { createDirectConversation, type DirectConversation } from '@tern/dev/server/testing/fixtures';

import { enableCalls } from './calls';
import { test as base, expect } from './fixtures';

interface FriendPhones extends DirectConversation {
  callerPage: Page;
  calleePage: Page;
}

/** `phones` are those of Alice and Bob, who have a conversation and may use the camera and microphone. */
export const test = base.extend<{ phones: FriendPhones }>({
  phones: async ({ server, openPhone }, provide) => {
    const conversation = await createDirectConversation(server);
    await conversation.sender.sendText(conversation.conversationId, 'Free for a call?');
    const [callerPage, calleePage] = await Promise.all([
      openPhone(conversation.sender).then(enableCalls),
      openPhone(conversation.recipient).then(enableCalls),
    ]);
    await provide({ ...conversation, callerPage, calleePage });
  },
});

export { expect };
