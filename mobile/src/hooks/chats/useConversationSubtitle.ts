import type { Conversation } from '@tern/protocol';
import { useTranslation } from 'react-i18next';

import { usePresenceText } from '@/hooks/contacts/usePresence';

/** The peer's presence, or the member count of a group that the user is in. */
export function useConversationSubtitle({ peer, group }: Conversation): string | undefined {
  const { t } = useTranslation();
  const presenceText = usePresenceText(peer?.id);
  return group?.status === 'active' ? t('groups.memberCount', { count: group.memberCount }) : presenceText;
}
