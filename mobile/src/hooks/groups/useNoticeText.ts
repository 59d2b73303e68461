import type { Message } from '@tern/protocol';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { describeNotice, getNamedUserIds } from '@/i18n/describeNotice';
import { formatUserName } from '@/i18n/formatUserName';
import { selectUserProfile } from '@/stores/userStore';

/** The text of a group notice under its users' current names. Undefined for any other message. */
export function useNoticeText(message: Pick<Message, 'senderId' | 'details'> | undefined): string | undefined {
  const { t } = useTranslation();
  const { credentials, userDirectory } = useSession();
  const notice = message?.details?.notice;
  const actorId = message?.senderId;

  useEffect(() => {
    if (notice && actorId) {
      userDirectory.requestProfiles([actorId, ...getNamedUserIds(notice)]);
    }
  }, [actorId, notice, userDirectory]);

  return useStore(userDirectory.store, (state) => {
    function getName(userId: string): string {
      const user = selectUserProfile(state, userId);
      return user ? formatUserName(t, state.contacts, user) : t('groups.unknownMember');
    }
    return notice && actorId && describeNotice(t, notice, { actorId, ownUserId: credentials.userId, getName });
  });
}
