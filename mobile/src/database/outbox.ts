import type { Attachment, ErrorCode, Message, MessageContent } from '@tern/protocol';

import { defineJsonTable } from './jsonTable';

/** A message on screen. It has no seq while it is in the outbox. */
export type DisplayedMessage = Omit<Message, 'seq' | 'changeVersion'> & { seq?: number };

export interface OutboxEntry {
  message: DisplayedMessage;
  content: MessageContent;
  /** `sent` lasts from the ack until the stored message is in the cache. */
  status: 'sending' | 'failed' | 'sent';
  /** When `sending` becomes `failed`, on the phone's clock. It does not apply during an upload. */
  deadlineAt: number;
  /** The imported file that this phone uploads. A forwarded attachment needs none. */
  upload?: Attachment;
  /** Reset by a retry, because the server deletes an upload that stays unsent. */
  isUploaded?: boolean;
  /** Why the server refused a `failed` message or its file. */
  errorCode?: ErrorCode;
}

export const outboxTable = defineJsonTable<OutboxEntry>('outbox');
