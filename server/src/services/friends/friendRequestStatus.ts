import { FRIEND_REQUEST_LIFETIME_MS, type FriendRequestStatus } from '@tern/protocol';

import type { FriendRequestRow } from '../../database/schema/friends';

/** Requests created at or before the returned time have expired. */
export function getExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - FRIEND_REQUEST_LIFETIME_MS);
}

/** A request expires on time even if the worker has not updated its row yet. */
export function getRequestStatus(request: FriendRequestRow, now: Date): FriendRequestStatus {
  return request.status === 'pending' && request.createdAt <= getExpiryCutoff(now) ? 'expired' : request.status;
}
