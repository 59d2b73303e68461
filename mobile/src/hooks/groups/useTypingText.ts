import type { Conversation } from '@tern/protocol';
import { useTranslation } from 'react-i18next';

import { useTypingUserIds } from '@/hooks/chats/useTypingUserIds';
import { useUserName } from '@/hooks/contacts/useUserName';

/** In a group, the text names who is typing. Undefined while nobody is. */
export function useTypingText({ id, group }: Conversation): string | undefined {
  const { t } = useTranslation();
  const userIds = useTypingUserIds(id);
  const firstName = useUserName(userIds[0]) ?? t('groups.unknownMember');
  const secondName = useUserName(userIds[1]);

  if (userIds.length === 0) {
    return undefined;
  }
  if (!group) {
    return t('chats.typing');
  }
  if (userIds.length === 1) {
    return t('groups.typing.single', { name: firstName });
  }
  return userIds.length === 2 && secondName
    ? t('groups.typing.pair', { first: firstName, last: secondName })
    : t('groups.typing.many', { count: userIds.length });
}
