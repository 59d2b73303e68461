import type { MessageReference } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { DisplayedMessage } from '@/database/outbox';
import { listItemMessages, type MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { useConversationViewStore } from '@/hooks/conversation/conversationView';

import { MessageSummary } from './MessageSummary';

/** The server stores any `replyToSeq`, but only an earlier message can have been quoted. */
function getQuotedSeq({ seq = Infinity, details }: DisplayedMessage): number | undefined {
  const replyToSeq = details?.replyToSeq;
  return replyToSeq !== undefined && replyToSeq < seq ? replyToSeq : undefined;
}

/** Returns the row's first message that is a reply or was forwarded. */
export function findMessageWithOrigin(item: MessageItem): DisplayedMessage | undefined {
  return listItemMessages(item).find((message) => getQuotedSeq(message) !== undefined || message.details?.isForwarded);
}

function Quote({ conversationId, seq }: MessageReference): ReactNode {
  const { t } = useTranslation();
  const viewStore = useConversationViewStore();
  return (
    <Pressable
      role="link"
      onPress={() => viewStore.setState({ jump: { seq } })}
      className="mb-1 mt-0.5 flex-row overflow-hidden rounded-lg bg-accent/10 active:opacity-60"
    >
      <View className="w-[3px] bg-accent" />
      <View className="shrink px-2.5 py-1.5">
        <MessageSummary
          key={seq}
          conversationId={conversationId}
          seq={seq}
          getTitle={(senderName, isOwnMessage) => (isOwnMessage ? t('messages.you') : senderName)}
        />
      </View>
    </Pressable>
  );
}

/** The quote of a reply, or the label of a forwarded message. */
export function MessageOrigin({ item }: { item: MessageItem }): ReactNode {
  const { t } = useTranslation();
  const message = findMessageWithOrigin(item);
  if (!message) {
    return null;
  }
  const quotedSeq = getQuotedSeq(message);
  if (quotedSeq !== undefined) {
    return <Quote conversationId={message.conversationId} seq={quotedSeq} />;
  }
  return (
    <View className="mb-0.5 flex-row items-center gap-1">
      <Icon name="shortcut" size={15} color="text-secondary" />
      <Text variant="subtitle" color="text-secondary" className="italic">
        {t('messages.forwarded')}
      </Text>
    </View>
  );
}
