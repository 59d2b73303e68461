import type { MomentActivity } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AttachmentImage } from '@/components/media/AttachmentImage';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { getTextDirection } from '@/utils/text';

import { MomentAge } from './MomentAge';

const BADGE_BY_TYPE = {
  like: { icon: 'favorite', className: 'bg-tile-rose' },
  comment: { icon: 'chat-bubble', className: 'bg-tile-blue' },
  reply: { icon: 'reply', className: 'bg-tile-green' },
} as const;

export function ActivityRow({ activity, isUnread }: { activity: MomentActivity; isUnread: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getUserName = useGetUserName();
  const { type, actor, commentText, moment, createdAt } = activity;
  const badge = BADGE_BY_TYPE[type];
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('MomentDetail', { momentId: moment.id })}
      className={`flex-row gap-3 ps-4 active:opacity-70 ${isUnread ? 'bg-primary-soft/60' : 'bg-background'}`}
    >
      <View className="mt-3 self-start">
        <Avatar user={actor} size={44} />
        <View
          className={`absolute -bottom-1 -end-1 size-[22px] items-center justify-center rounded-full border-2 border-background ${badge.className}`}
        >
          <Icon name={badge.icon} size={11} color="white" />
        </View>
      </View>
      <View className="flex-1 flex-row gap-3 border-b border-border py-3 pe-4">
        <View className="flex-1 items-start">
          <View className="max-w-full flex-row items-baseline gap-2">
            <Text weight={isUnread ? 'bold' : 'medium'} numberOfLines={1} className="shrink">
              {getUserName(actor)}
            </Text>
            <MomentAge createdAt={createdAt} />
          </View>
          <Text variant="preview" color="text-secondary">
            {t(`moments.activity.types.${type}`)}
          </Text>
          {commentText !== null && (
            <Text variant="callout" numberOfLines={3} writingDirection={getTextDirection(commentText)}>
              {commentText}
            </Text>
          )}
        </View>
        <View className="size-[52px] justify-center overflow-hidden rounded-lg bg-input-background">
          {moment.photo ? (
            <AttachmentImage attachment={moment.photo} />
          ) : (
            <Text variant="time" color="text-secondary" numberOfLines={3} allowFontScaling={false} className="px-1">
              {moment.text}
            </Text>
          )}
        </View>
      </View>
    </Pressable>
  );
}
