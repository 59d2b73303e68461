import { isVideo, type Attachment } from '@tern/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FileRow } from '@/components/media/FileRow';
import { VideoPreview } from '@/components/media/VideoPreview';
import { Text } from '@/components/ui/Text';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { useAutoTranslation } from '@/hooks/translation/useMessageTranslation';

import { Bubble } from '../Bubble';
import { MessageMeta } from '../MessageMeta';
import { MessageTranslation } from '../MessageTranslation';
import { RichText } from '../RichText';

/** A video that the sender's phone could not decode has no preview, and shows like a document. */
export function FileMessage({ item, attachment }: { item: MessageItem; attachment: Attachment }): ReactNode {
  const hasPreview = isVideo(attachment) && attachment.placeholder !== undefined;
  const hasCaption = item.message.body !== undefined;
  const { translation, isVisible: hasTranslation } = useAutoTranslation(item.message);
  const meta = <MessageMeta item={item} />;
  return (
    <Bubble item={item}>
      <View className={hasPreview ? 'w-[236px] max-w-full' : 'py-0.5'}>
        {/* A minimum width that yields on a narrow screen. It keeps the bubble still while the progress text changes. */}
        <View className="w-56 max-w-full" />
        {hasPreview ? (
          <VideoPreview attachment={attachment} />
        ) : (
          <FileRow attachment={attachment} meta={!hasCaption && meta} />
        )}
        {(hasPreview || hasCaption) && (
          <View className="mt-1.5 flex-row items-end justify-between gap-3">
            <View className="shrink">
              {hasCaption ? (
                <RichText message={item.message} />
              ) : (
                <Text variant="subtitle" numberOfLines={1}>
                  {attachment.fileName}
                </Text>
              )}
            </View>
            {meta}
          </View>
        )}
        {hasTranslation && <MessageTranslation kind="file" translation={translation} />}
      </View>
    </Bubble>
  );
}
