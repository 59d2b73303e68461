import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useChatState } from '@/hooks/chats/useChatState';
import { useOutbox } from '@/hooks/chats/useOutbox';
import { listItemMessages, type MessageItem } from '@/hooks/conversation/buildTimelineItems';

import { MessageStatusIcon } from './MessageStatusIcon';

/** A tap retries the conversation's failed messages. */
export function FailedMessageFrame({ item, children }: PropsWithChildren<{ item: MessageItem }>): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const messageIds = listItemMessages(item).map(({ id }) => id);
  const errorCode = useChatState(
    (state) => state.outbox.find((entry) => entry.errorCode && messageIds.includes(entry.message.id))?.errorCode,
  );

  function retrySending(): void {
    outbox.retryFailedMessages(item.message.conversationId);
  }

  return (
    <>
      <Pressable
        accessible={false}
        onPress={retrySending}
        // The icon lies outside the row's maximum width, so that a failure does not resize the message.
        className="-ms-[30px] flex-row items-center justify-end gap-2 active:opacity-70"
      >
        <MessageStatusIcon status="failed" size={22} />
        <View pointerEvents="none" className="shrink">
          {children}
        </View>
      </Pressable>
      <Pressable role="button" onPress={retrySending} className="mt-0.5 items-end px-1 active:opacity-70">
        {errorCode && (
          <Text variant="caption" color="danger-strong">
            {t(`errors.codes.${errorCode}`)}
          </Text>
        )}
        <Text variant="caption" color="danger-strong">
          {t('conversation.notSent')}
        </Text>
      </Pressable>
    </>
  );
}
