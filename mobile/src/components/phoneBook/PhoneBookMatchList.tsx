import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import type { PhoneBookMatch } from '@/services/friends/matchPhoneBook';

import { PhoneBookMatchRow } from './PhoneBookMatchRow';

export function PhoneBookMatchList({ matches }: { matches: PhoneBookMatch[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (matches.length === 0) {
    return (
      <EmptyState
        icon="person-search"
        title={t('contacts.phoneBook.emptyTitle')}
        description={t('contacts.phoneBook.emptyDescription')}
        action={{ label: t('contacts.qr.myCode'), icon: 'qr-code', onPress: () => navigation.navigate('MyQrCode') }}
      />
    );
  }
  return (
    <FlashList
      data={matches}
      keyExtractor={(match) => match.user.id}
      renderItem={({ item }) => <PhoneBookMatchRow match={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
