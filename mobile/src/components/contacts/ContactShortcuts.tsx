import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { usePendingRequestCount } from '@/hooks/contacts/useFriendRequests';

export function ContactShortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestCount = usePendingRequestCount();
  return (
    <>
      <ListRow
        leading={<IconTile icon="person-add" color="tile-blue" size={44} isRound />}
        title={t('contacts.requests.title')}
        trailing={<Badge count={requestCount} label={t('contacts.requests.pendingCount', { count: requestCount })} />}
        onPress={() => navigation.navigate('FriendRequests')}
      />
      <ListRow
        leading={<IconTile icon="contact-phone" color="tile-green" size={44} isRound />}
        title={t('contacts.phoneBook.title')}
        onPress={() => navigation.navigate('PhoneBook')}
      />
      <ListRow
        leading={<IconTile icon="label" color="tile-amber" size={44} isRound />}
        title={t('contacts.categories.manage')}
        onPress={() => navigation.navigate('ManageCategories')}
      />
    </>
  );
}
