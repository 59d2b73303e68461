import type { UserProfile } from '@tern/protocol';
import type { TFunction } from 'i18next';

import type { UserState } from '@/stores/userStore';

/** The name under which the signed-in user sees `user`: their nickname, if there is one. */
export function formatUserName(t: TFunction, contacts: UserState['contacts'], user: UserProfile): string {
  return user.isDeleted ? t('common.deletedUser') : (contacts[user.id]?.nickname ?? user.displayName);
}
