import { type Moment } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';

/** "You, Aiko, Tomás and 3 others". */
export function LikerNames({ moment, maxCount }: { moment: Moment; maxCount?: number }): ReactNode {
  const { t } = useTranslation();
  const ownUserId = useOwnUserId();
  const getUserName = useGetUserName();
  const friendNames = moment.likers.filter(({ id }) => id !== ownUserId).map(getUserName);
  const shownNames = (moment.isLiked ? [t('moments.you'), ...friendNames] : friendNames).slice(0, maxCount);
  const names = shownNames.join(t('moments.nameSeparator'));
  const otherCount = moment.likeCount - shownNames.length;
  return (
    <View className="flex-row gap-1">
      <View role="img" aria-label={t('moments.likeCount', { count: moment.likeCount })} className="h-5 justify-center">
        <Icon name="favorite-border" size={15} color="link" />
      </View>
      <Text variant="preview" weight="medium" color="link" className="shrink">
        {otherCount > 0 ? t('moments.namesAndOthers', { names, count: otherCount }) : names}
      </Text>
    </View>
  );
}
