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

export function matchBlockEitherWay(firstUserId: UserId, secondUserId: UserId): SQL<boolean> {
  return sql`(${matchBlock(firstUserId, secondUserId)} or ${matchBlock(secondUserId, firstUserId)})`;
}
