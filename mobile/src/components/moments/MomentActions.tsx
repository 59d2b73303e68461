import type { Moment, MomentAudience } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useCategories } from '@/hooks/contacts/useCategories';
import { useDeleteMoment, useSetMomentLiked } from '@/hooks/moments/useMoment';
import type { ColorName } from '@/theme/theme';

import { VISIBILITY_ICONS } from './visibilityIcons';

interface CountButtonProps {
  icon: IconName;
  color?: ColorName;
  label: string;
  count: number;
  /** What a screen reader says instead of the bare number. */
  countLabel: string;
  onPress: () => void;
}

function CountButton({ icon, color, label, count, countLabel, onPress }: CountButtonProps): ReactNode {
  return (
    <Pressable
      accessible={false}
      onPress={onPress}
      className="-ms-3 me-2 min-w-16 flex-row items-center pe-1 active:opacity-60"
    >
      <IconButton icon={icon} size={21} color={color} label={label} onPress={onPress} />
      {count > 0 && (
        <Text role="img" aria-label={countLabel} variant="preview" color="text-secondary" className="-ms-1.5">
          {count}
        </Text>
      )}
    </Pressable>
  );
}

function AudienceLabel({ audience: { visibility, categoryIds } }: { audience: MomentAudience }): ReactNode {
  const { t } = useTranslation();
  const { data: categories } = useCategories();
  const categoryNames = categories?.filter(({ id }) => categoryIds.includes(id)).map(({ name }) => name);
  // Once all of its categories are deleted, only the author sees the post.
  const presentVisibility = visibility === 'categories' && categoryNames?.length === 0 ? 'self' : visibility;
  return (
    <View className="flex-1 flex-row items-center justify-end gap-1">
      <Icon name={VISIBILITY_ICONS[presentVisibility].icon} size={14} />
      <Text variant="caption" color="text-secondary" numberOfLines={1} className="shrink">
        {categoryNames?.join(t('moments.nameSeparator')) || t(`moments.visibility.${presentVisibility}`)}
      </Text>
    </View>
  );
}

/** Like and Comment. The author also gets the post's audience and Delete. */
export function MomentActions({ moment, onComment }: { moment: Moment; onComment: () => void }): ReactNode {
  const { t } = useTranslation();
  const { id, audience, isLiked, likeCount, commentCount } = moment;
  const setLiked = useSetMomentLiked(id);
  const deleteMoment = useDeleteMoment();
  // An id instead of a flag, because the row can be recycled for another post while the dialog is open.
  const [momentIdToDelete, setMomentIdToDelete] = useState<string>();

  return (
    <View className="-me-3 flex-row items-center">
      <CountButton
        icon={isLiked ? 'favorite' : 'favorite-border'}
        color={isLiked ? 'tile-rose' : 'icon'}
        label={t(isLiked ? 'moments.unlike' : 'moments.like')}
        count={likeCount}
        countLabel={t('moments.likeCount', { count: likeCount })}
        onPress={() => setLiked(!isLiked)}
      />
      <CountButton
        icon="chat-bubble-outline"
        label={t('moments.comments.comment')}
        count={commentCount}
        countLabel={t('moments.comments.count', { count: commentCount })}
        onPress={onComment}
      />
      {audience && (
        <>
          <AudienceLabel audience={audience} />
          <IconButton
            icon="delete-outline"
            size={20}
            label={t('moments.deletion.action')}
            onPress={() => setMomentIdToDelete(id)}
          />
        </>
      )}
      {momentIdToDelete && (
        <ConfirmDialog
          title={t('moments.deletion.title')}
          description={t('moments.deletion.description')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteMoment(momentIdToDelete)}
          onClose={() => setMomentIdToDelete(undefined)}
        />
      )}
    </View>
  );
}
