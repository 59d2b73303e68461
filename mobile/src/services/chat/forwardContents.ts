import type { MessageContent } from '@tern/protocol';

import type { Session } from '../createSession';

/** Queues `contents` in order. Their photos form a new album, which cannot merge with an earlier copy. */
export async function forwardContents(
  { adapters, outbox }: Session,
  conversationId: string,
  contents: MessageContent[],
): Promise<void> {
  const albumId = adapters.crypto.createUuid();
  for (const content of contents) {
    await outbox.sendMessage(
      conversationId,
      content.kind === 'photo' ? { ...content, details: { ...content.details, albumId } } : content,
    );
  }
}
