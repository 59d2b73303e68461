import { getAttachmentPath, type UserProfile } from '@tern/protocol';

import { users, type UserRow } from '../../database/schema/accounts';

export const profileColumns = {
  id: users.id,
  numericId: users.numericId,
  displayName: users.displayName,
  avatarId: users.avatarId,
  coverId: users.coverId,
  deletedAt: users.deletedAt,
};
export type ProfileRow = Pick<UserRow, keyof typeof profileColumns>;

export function serializeProfile(user: ProfileRow): UserProfile {
  return {
    id: user.id,
    numericId: user.numericId,
    displayName: user.displayName,
    avatarUrl: user.avatarId && getAttachmentPath(user.avatarId),
    coverUrl: user.coverId && getAttachmentPath(user.coverId),
    isDeleted: user.deletedAt !== null,
  };
}
