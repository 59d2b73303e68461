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
import { selectChangedMessages, selectMessagePage } from '../messages/selectMessages';

/** Returns what a device at `versions` lacks, read from one database snapshot. */
export async function catchUpConversation(
  { database }: ServiceContext,
  key: MembershipKey,
  { versions }: CatchUpRequest,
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
