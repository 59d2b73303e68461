import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { blocks } from '../../database/schema/blocks';

/** A column or a literal id. */
export type UserId = SQLWrapper | string;

export function matchBlockRow(blockerId: UserId, blockedId: UserId): SQL<boolean> {
  return sql`(${blocks.blockerId} = ${blockerId} and ${blocks.blockedId} = ${blockedId})`;
}

export function matchBlock(blockerId: UserId, blockedId: UserId): SQL<boolean> {
  return sql`exists (select from ${blocks} where ${matchBlockRow(blockerId, blockedId)})`;
}

/** If `userId` is the same for every row, PostgreSQL reads that user's blocks once for the whole query. */
export function matchBlockEitherWay(userId: UserId, otherUserId: UserId): SQL<boolean> {
  return sql`(${otherUserId} in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${userId}
    union all
    select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${userId}
  ))`;
}
