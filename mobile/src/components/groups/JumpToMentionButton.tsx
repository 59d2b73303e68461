import type { Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JumpButton } from '@/components/conversation/JumpButton';
import { Badge } from '@/components/ui/Badge';
import { useConversationViewStore } from '@/hooks/conversation/conversationView';
import { useUnreadMentionSeqs } from '@/hooks/groups/useUnreadMentionSeqs';

/** Jumps to the oldest unread mention. Renders nothing without one. */
export function JumpToMentionButton({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const viewStore = useConversationViewStore();
  const seqs = useUnreadMentionSeqs(conversation);
  const [seq] = seqs;
  if (seq === undefined) {
    return null;
  }
  return (
    <JumpButton
      icon="alternate-email"
      label={t('groups.mentions.jump')}
      onPress={() => viewStore.setState({ jump: { seq } })}
    >
      <Badge count={seqs.length} label={t('groups.mentions.unreadCount', { count: seqs.length })} />
    </JumpButton>
  );
}
