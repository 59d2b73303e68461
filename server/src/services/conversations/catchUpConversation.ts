import {
  CATCH_UP_MAX_CHANGES,
  INITIAL_MESSAGE_COUNT,
  type CatchUpRequest,
  type CatchUpResponse,
  type Conversation,
  type SyncVersions,
} from '@tern/protocol';

import type { ServiceContext } from '../context';
import type { MembershipKey } from './conversationAccess';
import { getConversation } from './getConversation';
import { hideMessages } from '../messages/hideMessages';
import { selectChangedMessages, selectMessagePage } from '../messages/selectMessages';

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
        const messages = await selectChangedMessages(transaction, key, versions.changeVersion);
        return { type: 'changes', conversation, messages };
      }
      const page = await selectMessagePage(transaction, key, { pageSize: INITIAL_MESSAGE_COUNT });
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
