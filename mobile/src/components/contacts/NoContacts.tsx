import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';

export function NoContacts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="group-add"
      title={t('contacts.empty.title')}
      description={t('contacts.empty.description')}
      action={{ label: t('chats.empty.action'), icon: 'person-add', onPress: () => navigation.navigate('AddFriend') }}
    />
  );
}
