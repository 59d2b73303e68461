import type { GroupSummary } from '@tern/protocol';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnUserId } from '@/hooks/account/useAccount';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { formatNameList } from '@/i18n/describeNotice';

/** A group's title is its name, or else the names of its other members. */
export function useGetGroupTitle(): (group: GroupSummary) => string {
  const { t } = useTranslation();
  const ownUserId = useOwnUserId();
  const getUserName = useGetUserName();
  return useCallback(
    ({ name, previewMembers, memberCount }) => {
      if (name !== '') {
        return name;
      }
      const names = previewMembers.filter((member) => member.id !== ownUserId).map(getUserName);
      return names.length > 0 ? formatNameList(t, names, memberCount - 1) : t('groups.unnamed');
    },
    [getUserName, ownUserId, t],
  );
}
