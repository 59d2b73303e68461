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

// `offset 0` keeps the visible seq range out of the subquery, so that it uses the index on `changeVersion`.
const selectChangedMessages = defineMessageQuery('select_changed_messages', {
  source: sql`(
    select * from ${messages}
    where conversation_id = ${sql.placeholder('conversationId')}
      and change_version > ${sql.placeholder('afterVersion')} and change_version <= ${sql.placeholder('lastVersion')}
    offset 0
  ) messages`,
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
        const changedMessages = await selectChangedMessages(transaction, key, {
          afterVersion: versions.changeVersion,
          lastVersion: conversation.changeVersion,
        });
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
