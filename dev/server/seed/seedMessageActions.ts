import { createTextContent } from '@tern/protocol';

import { DAY_MINUTES, type SeedContext } from './SeedContext';
import { openDirectConversation } from '../testing/fixtures';
import { editMessage, recallMessage, sendReply, setReaction } from '../testing/messages';

async function seedDesignReview({ clients: { maya, linh }, setMinutesAgo }: SeedContext): Promise<void> {
  const conversationId = await openDirectConversation(maya, linh);
  const startMinutesAgo = 5 * DAY_MINUTES - 10;

  setMinutesAgo(startMinutesAgo);
  const update = await linh.sendMessage(
    conversationId,
    createTextContent('Both fixed. The **final set** is in [the design file](https://example.org/icons)'),
  );
  const question = await linh.sendText(conversationId, 'Outlined or filled for the tab bar?');
  await setReaction(maya, update, '🎉');
  await setReaction(linh, update, '👍');

  setMinutesAgo(startMinutesAgo - 2);
  await editMessage(maya, await sendReply(maya, question, 'Filed'), 'Filled, but _only_ when selected');

  setMinutesAgo(startMinutesAgo - 3);
  await recallMessage(linh, await linh.sendText(conversationId, 'Tối nay ăn gì?'));
  await setReaction(maya, await linh.sendText(conversationId, 'Sorry, wrong chat!'), '😂');

  setMinutesAgo(startMinutesAgo - 5);
  const forwardedContent = {
    kind: 'text',
    body: 'Store screenshots are due on Friday',
    details: { isForwarded: true },
  };
  await maya.sendMessage(conversationId, forwardedContent);
}

/** Adds reactions, a reply, an edit, a recall and a forward to the chats of `seedDirectChats`. */
export async function seedMessageActions(seedContext: SeedContext): Promise<void> {
  const { maya, lucia } = seedContext.clients;
  await seedDesignReview(seedContext);

  const { messages } = await lucia.catchUp(await openDirectConversation(lucia, maya));
  for (const message of messages.filter(({ kind }) => kind === 'richtext')) {
    await setReaction(lucia, message, '❤️');
  }
}
