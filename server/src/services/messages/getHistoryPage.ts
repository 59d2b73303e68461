import { HISTORY_PAGE_SIZE, type HistoryPage } from '@tern/protocol';
import { lt } from 'drizzle-orm';

import { messages } from '../../database/schema/messages';
import type { ServiceContext } from '../context';
import { selectMessagePage } from './selectMessages';
import type { MembershipKey } from '../conversations/conversationAccess';

export async function getHistoryPage(
  { database }: ServiceContext,
  key: MembershipKey,
  beforeSeq: number,
): Promise<HistoryPage> {
  return selectMessagePage(database, key, { filter: lt(messages.seq, beforeSeq), pageSize: HISTORY_PAGE_SIZE });
}
