import { createTextContent, formatMention, type Contact } from '@tern/protocol';

import { createSamplePdf } from './createSampleFiles';
import { GROUP_CHATS, GROUP_IDS, type GroupChat } from './groupChats';
import { DAY_MINUTES, type SeedContext } from './SeedContext';
import { sendAttachment, uploadAttachment } from '../testing/attachments';
import { makeFriends } from '../testing/fixtures';
import { addGroupMembers, createGroup, setMode } from '../testing/groups';
import { setReaction } from '../testing/messages';
import type { TestClient } from '../testing/TestClient';

async function addMissingFriends(owner: TestClient, members: TestClient[]): Promise<void> {
  const contacts = await owner.callRoute<Contact[]>('GET /contacts');
  for (const member of members.filter(({ userId }) => !contacts.some((contact) => contact.user.id === userId))) {
    await makeFriends(owner, member);
  }
}

async function seedGroup({ clients, setMinutesAgo }: SeedContext, chat: GroupChat): Promise<void> {
  const { conversationId, name, mode, minutesAgo, readLines, unreadLines } = chat;
  const owner = clients[chat.owner];
  const members = chat.members.map((key) => clients[key]);
  const newMembers = (chat.newMembers ?? []).map((key) => clients[key]);

  setMinutesAgo(minutesAgo + 5 * DAY_MINUTES);
  await addMissingFriends(owner, [...members, ...newMembers]);
  await createGroup(owner, members, { conversationId, name });
  await setMode(clients.maya, conversationId, mode);
  setMinutesAgo(minutesAgo + 1);
  if (newMembers.length > 0) {
    await addGroupMembers(owner, conversationId, newMembers);
  }

  const mention = formatMention({ userId: clients.maya.userId, name: clients.maya.account.displayName });
  for (const [index, [sender, text]] of [...readLines, ...unreadLines].entries()) {
    setMinutesAgo(minutesAgo - index);
    await clients[sender].sendMessage(conversationId, createTextContent(text.replace('@Maya', mention)));
  }

  const { lastSeq } = await owner.getConversation(conversationId);
  await Promise.all(
    [owner, ...members, ...newMembers].map((member) => {
      const seq = member === clients.maya ? lastSeq - unreadLines.length : lastSeq;
      return member.callEvent('conversation:read', { conversationId, seq });
    }),
  );
}

async function seedLaunchPlan({ clients: { priya, chen, linh, omar }, setMinutesAgo }: SeedContext): Promise<void> {
  setMinutesAgo(19);
  const plan = createSamplePdf('Launch plan Q1', ['January: samples', 'February: packaging', 'March: launch']);
  await sendAttachment(priya, GROUP_IDS.launchTeam, await uploadAttachment(priya, plan));
  const message = await priya.sendText(GROUP_IDS.launchTeam, 'Final numbers are in');
  await setReaction(chen, message, '👍');
  await setReaction(omar, message, '👍');
  await setReaction(linh, message, '🎉');
}

export async function seedGroups(seedContext: SeedContext): Promise<void> {
  for (const chat of GROUP_CHATS) {
    await seedGroup(seedContext, chat);
  }
  await seedLaunchPlan(seedContext);
}
