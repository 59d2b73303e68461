import { createTextContent } from '@tern/protocol';

import { EXCHANGES, type Exchange } from './directChats';
import { sendLandscapeAlbum } from './landscapePhotos';
import type { SeedContext } from './SeedContext';
import { openDirectConversation } from '../testing/fixtures';

async function seedExchange(
  { clients, setMinutesAgo }: SeedContext,
  { members, minutesAgo, lines, isRead }: Exchange,
): Promise<void> {
  setMinutesAgo(minutesAgo);
  const conversationId = await openDirectConversation(clients[members[0]], clients[members[1]]);
  let lastSeq = 0;
  for (const [index, [sender, text, precedingAlbum = []]] of lines.entries()) {
    setMinutesAgo(minutesAgo - index);
    await sendLandscapeAlbum(clients[sender], conversationId, precedingAlbum);
    lastSeq = (await clients[sender].sendMessage(conversationId, createTextContent(text))).seq;
  }
  if (isRead) {
    await Promise.all(
      members.map((member) => clients[member].sendEvent('conversation:read', { conversationId, seq: lastSeq })),
    );
  }
}

export async function seedDirectChats(seedContext: SeedContext): Promise<void> {
  for (const exchange of EXCHANGES) {
    await seedExchange(seedContext, exchange);
  }
}
