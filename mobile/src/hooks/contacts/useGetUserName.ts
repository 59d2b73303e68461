import type { UserProfile } from '@tern/protocol';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Every name on screen comes from the returned function. */
export function useGetUserName(): (user: UserProfile) => string {
  const { t } = useTranslation();
  return useCallback((user) => (user.isDeleted ? t('common.deletedUser') : user.displayName), [t]);
}
