import type { Message } from '@tern/protocol';
import { eq, sql } from 'drizzle-orm';

import { messageJson } from './messageJson';
import type { Database } from '../../database/connectDatabase';
import { memberships } from '../../database/schema/conversations';
import { messages } from '../../database/schema/messages';
import { isMessageVisible } from '../conversations/conversationAccess';

export interface StoredMessage {
  message: Message;
  /** The members and ex-members who may see the message. */
  viewerIds: string[];
}

/** Checks no access: the caller must look for the user in `viewerIds` before revealing the message. */
export async function findStoredMessage(database: Database, messageId: string): Promise<StoredMessage | undefined> {
  const { rows } = await database.execute<{ message: Message; viewerIds: string[] }>(sql`
    select ${messageJson} as message,
      array(select ${memberships.userId} from ${memberships} where ${isMessageVisible}) as "viewerIds"
    from ${messages} where ${eq(messages.id, messageId)}
  `);
  return rows[0];
}
