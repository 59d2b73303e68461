import type { FriendRequestRow } from '../../database/schema/friends';

/** The users whose request lists show `request`. */
export function getRequestViewerIds(
  request: Pick<FriendRequestRow, 'fromUserId' | 'toUserId' | 'isHiddenFromRecipient'>,
): string[] {
  return request.isHiddenFromRecipient ? [request.fromUserId] : [request.fromUserId, request.toUserId];
}
