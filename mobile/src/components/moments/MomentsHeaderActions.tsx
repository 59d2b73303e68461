import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';

import { ActivityBadge } from './MomentsBadges';

export function MomentsHeaderActions({ variant }: { variant: 'overlay' | 'plain' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <View>
        <IconButton
          icon="notifications"
          variant={variant}
          label={t('moments.activity.title')}
          onPress={() => navigation.navigate('MomentActivity')}
        />
        <View pointerEvents="none" className="absolute -end-0.5 -top-0.5">
          <ActivityBadge />
        </View>
      </View>
      <IconButton
        icon="add-a-photo"
        variant={variant}
        label={t('moments.compose.title')}
        onPress={() => navigation.navigate('ComposeMoment')}
      />
    </>
  );
}
