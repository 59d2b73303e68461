import type { BaseContext } from '../context';
import { pushToUsers } from './pushToUsers';
import { getProfile } from '../users/getProfile';

/** Call it only for a request that `toUserId` can see. */
export async function pushFriendRequest(context: BaseContext, fromUserId: string, toUserId: string): Promise<void> {
  const sender = await getProfile(context.database, fromUserId);
  pushToUsers(context, { userIds: [toUserId] }, (t, { showsPreviews }) => ({
    target: { type: 'friendRequest', userId: fromUserId },
    title: showsPreviews ? sender.displayName : t('appName'),
    body: showsPreviews ? t('friendRequest') : t('newFriendRequest'),
  }));
}
