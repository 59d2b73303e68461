import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AttachmentImage } from '@/components/media/AttachmentImage';
import { FileRow } from '@/components/media/FileRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useTimeFormatter } from '@/hooks/app/useTime';
import type { SharedMediaRow } from '@/hooks/photos/buildSharedMediaRows';

import { SharedLinkRow } from './SharedLinkRow';

export function SharedMediaItem({ row, now }: { row: SharedMediaRow; now: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatListTime, formatMonth } = useTimeFormatter();
  const { message } = row;
  const time = formatListTime(message.createdAt, now);
  const meta = (
    <Text variant="caption" color="text-secondary">
      {time}
    </Text>
  );

  switch (row.type) {
    case 'month':
      return <SectionTitle title={formatMonth(message.createdAt)} />;
    case 'photos':
      return (
        <Pressable
          role="button"
          aria-label={t('photos.shared.photoLabel', { time })}
          onPress={() => navigation.navigate('ChatPhotoViewer', { message, isFromSharedMedia: true })}
          className="aspect-square p-px active:opacity-80"
        >
          <View className="flex-1 bg-border">
            <AttachmentImage attachment={row.attachment} />
          </View>
        </Pressable>
      );
    case 'files':
      return (
        <View className="px-4 py-3">
          <FileRow attachment={row.attachment} meta={meta} />
          <View className="absolute bottom-0 end-0 start-[70px] h-px bg-border" />
        </View>
      );
    case 'links':
      return <SharedLinkRow url={row.url} message={message} meta={meta} />;
  }
}
