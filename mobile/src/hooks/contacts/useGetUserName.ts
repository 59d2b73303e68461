import type { UserProfile } from '@tern/protocol';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { formatUserName } from '@/i18n/formatUserName';

/** Every name on screen comes from the returned function. */
export function useGetUserName(): (user: UserProfile) => string {
  const { t } = useTranslation();
  const contacts = useStore(useSession().userDirectory.store, (state) => state.contacts);
  return useCallback((user) => formatUserName(t, contacts, user), [contacts, t]);
}
