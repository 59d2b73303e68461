import type { Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';

interface ChatRowMarksProps {
  conversation: Conversation;
  unreadCount: number;
  hasMention: boolean;
}

/** A muted chat has no badge; its bold name still shows that it is unread. */
export function ChatRowMarks({ conversation, unreadCount, hasMention }: ChatRowMarksProps): ReactNode {
  const { t } = useTranslation();
  const { mode, isPinned, isMarkedUnread } = conversation;
  const badgeCount = mode === 'mute' ? 0 : unreadCount;
  const isSubdued = mode !== 'notify' && !hasMention;
  return (
    <>
      {mode === 'mute' && (
        <View role="img" aria-label={t('chats.marks.muted')}>
          <Icon name="notifications-off" size={18} />
        </View>
      )}
      {isPinned && (
        <View role="img" aria-label={t('chats.marks.pinned')} className="rotate-45">
          <Icon name="push-pin" size={17} />
        </View>
      )}
      <Badge count={badgeCount} label={t('chats.unreadCount', { count: badgeCount })} isMuted={isSubdued} />
      {isMarkedUnread && badgeCount === 0 && (
        <View
          role="img"
          aria-label={t('chats.marks.unread')}
          className={`m-[3px] size-3.5 rounded-full ${isSubdued ? 'bg-tile-slate' : 'bg-badge'}`}
        />
      )}
    </>
  );
}
