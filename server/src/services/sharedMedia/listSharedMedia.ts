import { SHARED_MEDIA_PAGE_SIZE, type HistoryPage, type SharedMediaQuery, type SharedMediaType } from '@tern/protocol';
import { and, eq, isNotNull, lt, type SQL } from 'drizzle-orm';

import { containsLinkPrefix, messages } from '../../database/schema/messages';
import type { ServiceContext } from '../context';
import type { MembershipKey } from '../conversations/conversationAccess';
import { selectMessagePage } from '../messages/selectMessages';

/** Each matches a partial index on `messages`. A recalled message has neither an attachment nor a body. */
const FILTER_BY_TYPE: Record<SharedMediaType, SQL | undefined> = {
  photos: and(isNotNull(messages.attachmentId), eq(messages.kind, 'photo')),
  files: and(isNotNull(messages.attachmentId), eq(messages.kind, 'file')),
  links: containsLinkPrefix,
};

export async function listSharedMedia(
  { database }: ServiceContext,
  key: MembershipKey,
  { type, beforeSeq }: SharedMediaQuery,
): Promise<HistoryPage> {
  const filter = and(FILTER_BY_TYPE[type], beforeSeq === undefined ? undefined : lt(messages.seq, beforeSeq));
  return selectMessagePage(database, key, { filter, pageSize: SHARED_MEDIA_PAGE_SIZE });
}
