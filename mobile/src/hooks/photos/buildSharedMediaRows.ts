import { parseMessageText, type Attachment, type Message, type SharedMediaType } from '@tern/protocol';
import { isSameMonth } from 'date-fns';
import { uniq } from 'es-toolkit';

export type SharedMediaRow = { key: string; message: Message } & (
  { type: 'month' } | { type: 'photos' | 'files'; attachment: Attachment } | { type: 'links'; url: string }
);

function listWebUrls(message: Message): string[] {
  return uniq(parseMessageText(message).flatMap(({ url }) => (url && /^https?:/i.test(url) ? url : [])));
}

function buildMessageRows(message: Message, type: SharedMediaType): SharedMediaRow[] {
  if (type === 'links') {
    return listWebUrls(message).map((url) => ({ type, key: `${message.id}:${url}`, message, url }));
  }
  const attachment = message.details?.attachment;
  return attachment ? [{ type, key: message.id, message, attachment }] : [];
}

/** Lists each photo, file or web link of `messages`, with a heading before the first of each month. */
export function buildSharedMediaRows(messages: Message[], type: SharedMediaType): SharedMediaRow[] {
  return messages
    .flatMap((message) => buildMessageRows(message, type))
    .flatMap((row, index, rows): SharedMediaRow[] => {
      const previousRow = rows[index - 1];
      const startsMonth = !previousRow || !isSameMonth(previousRow.message.createdAt, row.message.createdAt);
      return startsMonth ? [{ type: 'month', key: `month:${row.key}`, message: row.message }, row] : [row];
    });
}
