import { sql, type SQL } from 'drizzle-orm';

import { friendRequests, friendships } from '../../database/schema/friends';

export function matchFriendshipRow(ownerId: string, friendId: string): SQL {
  return sql`(${friendships.ownerId} = ${ownerId} and ${friendships.friendId} = ${friendId})`;
}

export function matchRequestRow(fromUserId: string, toUserId: string): SQL {
  return sql`(${friendRequests.fromUserId} = ${fromUserId} and ${friendRequests.toUserId} = ${toUserId})`;
}

/** Leaves out the requests that a block has hidden from the recipient. */
export function matchReceivedRequests(toUserId: string): SQL {
  return sql`(${friendRequests.toUserId} = ${toUserId} and not ${friendRequests.isHiddenFromRecipient})`;
}
