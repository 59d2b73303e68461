import {
  CATCH_UP_MAX_CHANGES,
  INITIAL_MESSAGE_COUNT,
  type CatchUpRequest,
  type CatchUpResponse,
  type Conversation,
  type SyncVersions,
} from '@tern/protocol';
import { sql } from 'drizzle-orm';

import { messages } from '../../database/schema/messages';
import type { ServiceContext } from '../context';
import type { MembershipKey } from './conversationAccess';
import { getConversation } from './getConversation';
import { hideMessages } from '../messages/hideMessages';
import { defineMessagePageQuery, defineMessageQuery } from '../messages/selectMessages';

const selectLatestPage = defineMessagePageQuery('select_latest_messages', INITIAL_MESSAGE_COUNT);

// The subquery makes every plan use the index on `changeVersion`, instead of filtering the history in seq order.
const selectChangedMessages = defineMessageQuery('select_changed_messages', {
  filter: sql`${messages.seq} = any(array(
    select changed.seq from ${messages} changed
    where changed.conversation_id = ${sql.placeholder('conversationId')}
      and changed.change_version > ${sql.placeholder('afterVersion')}
  ))`,
});

/** Deletes any `deletedSeqs` for the member, then returns what a device at `versions` lacks. */
export async function catchUpConversation(
  context: ServiceContext,
  key: MembershipKey,
  { versions, deletedSeqs }: CatchUpRequest,
): Promise<CatchUpResponse> {
  const historyVersion = deletedSeqs ? await hideMessages(context, key, deletedSeqs) : null;
  // A device that lacks no other change to its history deletes the messages itself, and keeps its cache.
  const isOnlyHistoryChange = versions !== null && historyVersion === versions.historyVersion + 1;
  return readSnapshot(context, key, isOnlyHistoryChange ? { ...versions, historyVersion } : versions);
}

async function readSnapshot(
  { database }: ServiceContext,
  key: MembershipKey,
  versions: SyncVersions | null,
): Promise<CatchUpResponse> {
  return database.transaction(
    async (transaction) => {
      const conversation = await getConversation(transaction, key);
      if (versions && canApplyChanges(versions, conversation)) {
        const changedMessages = await selectChangedMessages(transaction, key, { afterVersion: versions.changeVersion });
        return { type: 'changes', conversation, messages: changedMessages };
      }
      const page = await selectLatestPage(transaction, key);
      return { type: 'reset', conversation, ...page };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

function canApplyChanges(versions: SyncVersions, conversation: Conversation): boolean {
  // The count is negative when the device is ahead of a database that was restored from a backup.
  const changeCount = conversation.changeVersion - versions.changeVersion;
  return (
    versions.historyVersion === conversation.historyVersion && changeCount >= 0 && changeCount <= CATCH_UP_MAX_CHANGES
  );
}
