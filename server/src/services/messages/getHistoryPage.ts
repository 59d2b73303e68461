import { HISTORY_PAGE_SIZE, type HistoryPage, type PageCursor } from '@tern/protocol';
import { gt, lt } from 'drizzle-orm';

import { messages } from '../../database/schema/messages';
import type { ServiceContext } from '../context';
import { selectMessagePage, selectVisibleMessages } from './selectMessages';
import type { MembershipKey } from '../conversations/conversationAccess';

/** With `afterSeq`, `hasOlderMessages` means only that older messages may exist. */
export async function getHistoryPage(
  { database }: ServiceContext,
  key: MembershipKey,
  cursor: PageCursor,
): Promise<HistoryPage> {
  if ('beforeSeq' in cursor) {
    return selectMessagePage(database, key, {
      filter: lt(messages.seq, cursor.beforeSeq),
      pageSize: HISTORY_PAGE_SIZE,
    });
  }
  const query = { filter: gt(messages.seq, cursor.afterSeq), limit: HISTORY_PAGE_SIZE, keepsOldest: true };
  return { messages: await selectVisibleMessages(database, key, query), hasOlderMessages: cursor.afterSeq > 0 };
}
