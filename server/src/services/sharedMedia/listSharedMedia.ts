import { SHARED_MEDIA_PAGE_SIZE, type AttachmentKind, type HistoryPage, type SharedMediaQuery } from '@tern/protocol';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';

import { containsLinkPrefix, messages } from '../../database/schema/messages';
import type { ServiceContext } from '../context';
import type { MembershipKey } from '../conversations/conversationAccess';
import { defineMessagePageQuery } from '../messages/selectMessages';

function matchAttachmentKind(kind: AttachmentKind): SQL | undefined {
  return and(isNotNull(messages.attachmentId), eq(messages.kind, kind));
}

/** Each filter matches a partial index on `messages`. A recalled message has neither an attachment nor a body. */
const QUERY_BY_TYPE = {
  photos: defineMessagePageQuery('select_shared_photos', SHARED_MEDIA_PAGE_SIZE, matchAttachmentKind('photo')),
  files: defineMessagePageQuery('select_shared_files', SHARED_MEDIA_PAGE_SIZE, matchAttachmentKind('file')),
  links: defineMessagePageQuery('select_shared_links', SHARED_MEDIA_PAGE_SIZE, containsLinkPrefix),
};

export async function listSharedMedia(
  { database }: ServiceContext,
  key: MembershipKey,
  { type, beforeSeq }: SharedMediaQuery,
): Promise<HistoryPage> {
  return QUERY_BY_TYPE[type](database, key, beforeSeq);
}
