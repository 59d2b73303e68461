import type { Message, MessageContent } from '@tern/protocol';

import { defineJsonTable } from './jsonTable';

/** A message on screen. It has no seq while it is in the outbox. */
export type DisplayedMessage = Omit<Message, 'seq' | 'changeVersion'> & { seq?: number };

export interface OutboxEntry {
  message: DisplayedMessage;
  content: MessageContent;
  /** `sent` lasts from the ack until the stored message is in the cache. */
  status: 'sending' | 'failed' | 'sent';
  /** When `sending` becomes `failed`, on the phone's clock. */
  deadlineAt: number;
}

export const outboxTable = defineJsonTable<OutboxEntry>('outbox');
