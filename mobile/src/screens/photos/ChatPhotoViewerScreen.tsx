import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ForwardSheet } from '@/components/conversation/ForwardSheet';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import type { MenuItem } from '@/components/ui/Menu';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { useServerNow, useTimeFormatter } from '@/hooks/app/useTime';
import { useUserName } from '@/hooks/contacts/useUserName';
import { useChatPhotos } from '@/hooks/photos/useChatPhotos';
import type { ScreenProps } from '@/navigation/routes';
import { getForwardedContents } from '@/utils/getForwardedContents';

export function ChatPhotoViewerScreen({ navigation, route }: ScreenProps<'ChatPhotoViewer'>): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useTimeFormatter();
  const now = useServerNow();
  const ownUserId = useOwnUserId();
  const { messages, index, selectIndex } = useChatPhotos(route.params);
  const [isForwarding, setIsForwarding] = useState(false);
  const message = messages[index];
  const senderName = useUserName(message?.senderId);
  const isRemoved = message === undefined;

  useEffect(() => {
    if (isRemoved) {
      navigation.goBack();
    }
  }, [isRemoved, navigation]);
  if (isRemoved) {
    return null;
  }

  const { conversationId, seq, senderId, createdAt } = message;
  const sentMessageActions: MenuItem[] = [
    { icon: 'shortcut', label: t('photos.forward'), onPress: () => setIsForwarding(true) },
    {
      icon: 'chat-bubble-outline',
      label: t('photos.showInChat'),
      onPress: () => navigation.popTo('Conversation', { conversationId, focusSeq: seq }),
    },
  ];
  return (
    <>
      <PhotoViewer
        photos={messages.flatMap(({ details }) => details?.attachment ?? [])}
        index={index}
        title={senderId === ownUserId ? t('photos.you') : senderName}
        subtitle={t('photos.sentAt', { day: formatDay(createdAt, now), time: formatTime(createdAt) })}
        caption={message.body}
        extraActions={seq === undefined ? [] : sentMessageActions}
        onIndexChange={selectIndex}
        onClose={() => navigation.goBack()}
      />
      {isForwarding && (
        <ForwardSheet contents={getForwardedContents([message])} onClose={() => setIsForwarding(false)} />
      )}
    </>
  );
}
