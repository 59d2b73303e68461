import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AttachmentImage } from '@/components/media/AttachmentImage';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useMomentList } from '@/hooks/moments/useMomentList';

const PHOTO_COUNT = 4;

/** Leads to a user's timeline, and previews their latest photos or else their latest text. */
export function RecentMomentsCard({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: moments } = useMomentList(userId);
  const photos = moments?.flatMap((moment) => moment.photos).slice(0, PHOTO_COUNT) ?? [];
  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('UserMoments', { userId }, { pop: true })}
        className="min-h-[70px] flex-row items-center gap-2 pe-3 ps-4 active:bg-input-background"
      >
        <Text className="me-2">{t('moments.title')}</Text>
        <View className="flex-1 flex-row items-center justify-end gap-1.5">
          {photos.map((photo, index) => (
            <View key={index} className="aspect-square w-[46px] shrink overflow-hidden rounded-lg bg-border">
              <AttachmentImage attachment={photo} />
            </View>
          ))}
          {moments && photos.length === 0 && (
            <Text variant="preview" color="text-secondary" numberOfLines={2} className="shrink">
              {moments[0]?.text ?? t('moments.noneYet')}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" size={22} />
      </Pressable>
    </Card>
  );
}
