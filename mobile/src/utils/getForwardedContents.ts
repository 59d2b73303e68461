import { messageContentSchema, type Message, type MessageContent } from '@tern/protocol';
import { omit } from 'es-toolkit';

/** A copy keeps everything but the quote, whose seq has no meaning in another conversation. */
export function getForwardedContents(messages: Pick<Message, 'kind' | 'body' | 'details'>[]): MessageContent[] {
  return messages.map(({ kind, body, details = {} }) =>
    messageContentSchema.parse({ kind, body, details: { ...omit(details, ['replyToSeq']), isForwarded: true } }),
  );
}
