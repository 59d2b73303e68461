import { HISTORY_PAGE_SIZE, type HistoryPage, type PageCursor } from '@tern/protocol';
import { gt, sql } from 'drizzle-orm';

import { messages } from '../../database/schema/messages';
import type { ServiceContext } from '../context';
import { defineMessagePageQuery, defineMessageQuery } from './selectMessages';
import type { MembershipKey } from '../conversations/conversationAccess';

const selectOlderPage = defineMessagePageQuery('select_older_messages', HISTORY_PAGE_SIZE);

const selectNewerMessages = defineMessageQuery('select_newer_messages', {
  filter: gt(messages.seq, sql.placeholder('afterSeq')),
  limit: HISTORY_PAGE_SIZE,
  keepsOldest: true,
});

/** With `afterSeq`, `hasOlderMessages` means only that older messages may exist. */
export async function getHistoryPage(
  { database }: ServiceContext,
  key: MembershipKey,
  cursor: PageCursor,
): Promise<HistoryPage> {
  if ('beforeSeq' in cursor) {
    return selectOlderPage(database, key, cursor.beforeSeq);
  }
  return { messages: await selectNewerMessages(database, key, cursor), hasOlderMessages: cursor.afterSeq > 0 };
}
