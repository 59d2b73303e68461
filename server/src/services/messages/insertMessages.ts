import type { Message, MessageDetails, MessageKind } from '@tern/protocol';
import { sql } from 'drizzle-orm';

import { messageJson } from './messageJson';
import type { Delivery } from '../../adapters/eventPublisher';
import type { Database } from '../../database/connectDatabase';
import { definePreparedStatement } from '../../database/definePreparedStatement';
import { requireRow } from '../../database/requireRow';
import { canMemberSend } from '../conversations/conversationAccess';

export interface NewMessage {
  id: string;
  conversationId: string;
  senderId: string;
  kind: MessageKind;
  body?: string;
  attachmentId?: string;
  details?: MessageDetails;
}

// The steps of one statement, each a common table expression. One round trip commits a whole batch.
const STEPS = {
  requested: sql`
    select * from rows from (
      json_to_recordset(${sql.placeholder('newMessages')}) as (
        id uuid, "conversationId" uuid, "senderId" uuid, kind text, body text, "attachmentId" uuid, details jsonb
      )
    ) with ordinality as requested (id, conversation_id, sender_id, kind, body, attachment_id, details, batch_index)`,

  // Lock in id order to avoid deadlocks between batches. A locked row has its latest values, whereas every
  // other read in the statement uses the snapshot from before the lock was granted. Equal lock versions
  // prove that the snapshot's memberships are still current.
  locked: sql`
    select id, last_seq, change_version from conversations
    where id = any(array(select conversation_id from requested))
      and lock_version = (select lock_version from conversations snapshot where snapshot.id = conversations.id)
    order by id
    for no key update`,

  // Numbering follows the filter, so that a refused or duplicate message consumes no seq.
  accepted: sql`
    select requested.*,
      locked.last_seq + row_number() over batch_order as seq,
      locked.change_version + row_number() over batch_order as change_version
    from requested
    join locked on locked.id = requested.conversation_id
    where (
        select ${canMemberSend} from memberships
        where conversation_id = requested.conversation_id and user_id = requested.sender_id
      )
      and (select seq from messages where id = requested.id) is null
    window batch_order as (partition by requested.conversation_id order by batch_index)`,

  inserted: sql`
    insert into messages (id, conversation_id, seq, change_version, sender_id, kind, body, attachment_id, details, created_at)
    select id, conversation_id, seq, change_version, sender_id, kind, body, attachment_id, details, ${sql.placeholder('now')}
    from accepted
    returning conversation_id, seq, ${messageJson} as message, (
      select blocker_id from memberships join blocks on blocker_id = peer_id and blocked_id = user_id
      where conversation_id = messages.conversation_id and user_id = messages.sender_id
    ) as blocker_id`,

  // A direct message from a blocked user is stored as already deleted for the blocker.
  hidden: sql`
    insert into hidden_messages (user_id, conversation_id, seq)
    select blocker_id, conversation_id, seq from inserted where blocker_id is not null`,

  advanced_conversations: sql`
    update conversations
    set (last_seq, change_version) = (
      select max(seq), max(change_version) from accepted where conversation_id = conversations.id
    )
    where id = any(array(select conversation_id from accepted))`,

  advanced_senders: sql`
    update memberships set last_read_seq = sent.seq
    from (select conversation_id, sender_id, max(seq) as seq from accepted group by 1, 2) sent
    where memberships.conversation_id = sent.conversation_id and memberships.user_id = sent.sender_id`,
};

const executeInsert = definePreparedStatement('insert_messages', (database) =>
  database
    .with(...Object.entries(STEPS).map(([name, query]) => database.$with(name, {}).as(query)))
    .select({
      messages: sql<Message[]>`json_agg(message order by seq)`,
      recipientIds: sql<string[]>`array_to_json(array(
        select user_id from memberships
        where conversation_id = inserted.conversation_id
          and history_end_seq is null
          and user_id is distinct from inserted.blocker_id
      ))`,
    })
    .from(sql`inserted`)
    .groupBy(sql`conversation_id, blocker_id`),
);

/**
 * The only statement that inserts messages. It leaves out a message whose id is stored already, whose sender
 * may not send, or whose conversation was changed under `lockConversation` while the statement ran.
 */
export function insertMessages(database: Database, newMessages: NewMessage[], now: Date): Promise<Delivery[]> {
  return executeInsert(database, { newMessages: JSON.stringify(newMessages), now: now.toISOString() });
}

/** Inserts a message with an unused id. The transaction must hold `lockConversation`, and the sender must be able to send. */
export async function insertMessage(transaction: Database, newMessage: NewMessage, now: Date): Promise<Delivery> {
  return requireRow(await insertMessages(transaction, [newMessage], now));
}
