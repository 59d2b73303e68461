import type { MembershipMode } from '@tern/protocol';
import { sql } from 'drizzle-orm';
import { groupBy, uniq, without } from 'es-toolkit';

import type { QueuedMessage } from './messagePushQueue';
import { buildPushDevicesQuery, type PushDevice } from './pushDevices';
import { matchAnyId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { users } from '../../database/schema/accounts';
import { blocks } from '../../database/schema/blocks';
import { conversations, memberships } from '../../database/schema/conversations';
import { groups } from '../../database/schema/groups';
import { messages } from '../../database/schema/messages';
import { unreadCount } from '../conversations/selectConversations';

/** One device of one member of a conversation. */
export interface MemberDevice extends PushDevice {
  conversationId: string;
  mode: MembershipMode;
  lastReadSeq: number;
  blockedIds: string[];
}

export interface PushAudience {
  devicesByConversationId: Record<string, MemberDevice[]>;
  /** By user id. A deleted user has no entry. */
  senderNames: Record<string, string>;
  /** By conversation id. Only a group has an entry. */
  groupNames: Record<string, string>;
  /** By user id, for those with an iOS device. */
  badgeCounts: Record<string, number>;
  /** Includes recalls through other processes, which cannot remove a message from this one's backlog. */
  recalledMessageIds: string[];
}

type AudienceRow = Omit<PushAudience, 'devicesByConversationId'> & { memberDevices: MemberDevice[] };

const badgeCount = sql`(
  select coalesce(sum(greatest(${unreadCount}, ${memberships.isMarkedUnread}::int)), 0)
  from ${memberships} join ${conversations} on ${conversations.id} = ${memberships.conversationId}
  where ${memberships.userId} = ios_user.id and ${memberships.mode} = 'notify'
)`;

/** Loads, in one statement, everything that the pushes of a batch depend on. */
export async function loadPushAudience(database: Database, batch: QueuedMessage[]): Promise<PushAudience> {
  const recipientIds = uniq(batch.flatMap((entry) => without(entry.recipientIds, entry.message.senderId)));
  const senderIds = uniq(batch.map(({ message }) => message.senderId));
  const conversationIds = uniq(batch.map(({ message }) => message.conversationId));
  const messageIds = batch.map(({ message }) => message.id);

  const { rows } = await database.execute<AudienceRow>(sql`
    with push_device as materialized (${buildPushDevicesQuery(recipientIds, senderIds)}),
    member_device as (
      select push_device.*, ${memberships.conversationId} as "conversationId", ${memberships.mode},
        ${memberships.lastReadSeq} as "lastReadSeq",
        array(select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = "userId") as "blockedIds"
      from push_device join ${memberships} on ${memberships.userId} = "userId"
      where ${matchAnyId(memberships.conversationId, conversationIds)}
    ),
    ios_user as (select distinct "userId" as id from push_device where platform = 'ios')
    select
      (select coalesce(json_agg(member_device), '[]') from member_device) as "memberDevices",
      (select coalesce(json_object_agg(ios_user.id, ${badgeCount}), '{}') from ios_user) as "badgeCounts",
      (
        select coalesce(json_object_agg(${users.id}, ${users.displayName}), '{}') from ${users}
        where ${matchAnyId(users.id, senderIds)} and ${users.deletedAt} is null
      ) as "senderNames",
      (
        select coalesce(json_object_agg(${groups.conversationId}, ${groups.name}), '{}') from ${groups}
        where ${matchAnyId(groups.conversationId, conversationIds)}
      ) as "groupNames",
      array(
        select ${messages.id} from ${messages}
        where exists (select from member_device)
          and ${matchAnyId(messages.id, messageIds)} and ${messages.recalledAt} is not null
      ) as "recalledMessageIds"
  `);

  const { memberDevices, ...lookups } = requireRow(rows);
  return { ...lookups, devicesByConversationId: groupBy(memberDevices, (device) => device.conversationId) };
}
