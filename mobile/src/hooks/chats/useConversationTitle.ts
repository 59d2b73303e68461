import type { Conversation } from '@tern/protocol';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { useGetGroupTitle } from '@/hooks/groups/useGetGroupTitle';

export function useGetConversationTitle(): (conversation: Conversation) => string {
  const { t } = useTranslation();
  const getUserName = useGetUserName();
  const getGroupTitle = useGetGroupTitle();
  return useCallback(
    ({ group, peer }) => {
      if (group) {
        return getGroupTitle(group);
      }
      return peer ? getUserName(peer) : t('me.savedMessages.title');
    },
    [getGroupTitle, getUserName, t],
  );
}
