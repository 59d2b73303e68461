import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useUserName } from '@/hooks/contacts/useUserName';

export function EmptyMoments({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useUserName(userId) ?? '';
  if (userId !== useOwnUserId()) {
    return (
      <EmptyState
        icon="camera"
        title={t('moments.emptyTimeline.title')}
        description={t('moments.emptyTimeline.description', { name })}
      />
    );
  }
  return (
    <EmptyState
      icon="camera"
      title={t('moments.empty.title')}
      description={t('moments.empty.description')}
      action={{
        label: t('moments.empty.action'),
        icon: 'add-a-photo',
        onPress: () => navigation.navigate('ComposeMoment'),
      }}
    />
  );
}
