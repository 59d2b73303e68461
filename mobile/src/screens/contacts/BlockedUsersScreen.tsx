import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnblockButton } from '@/components/contacts/UnblockButton';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBlockedUsers } from '@/hooks/contacts/useBlocks';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import type { ScreenProps } from '@/navigation/routes';

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>): ReactNode {
  const { t } = useTranslation();
  const getUserName = useGetUserName();
  const blockedUsersQuery = useBlockedUsers();
  const blockedUsers = blockedUsersQuery.data;

  return (
    <Screen header={<Header title={t('contacts.blocking.listTitle')} />}>
      {!blockedUsers && <QueryFallback query={blockedUsersQuery} />}
      {blockedUsers?.length === 0 && (
        <EmptyState
          icon="block"
          title={t('contacts.blocking.emptyTitle')}
          description={t('contacts.blocking.emptyDescription')}
        />
      )}
      {blockedUsers && blockedUsers.length > 0 && (
        <FlashList
          data={blockedUsers}
          keyExtractor={(user) => user.id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: user }) => (
            <ListRow
              leading={<Avatar user={user} />}
              title={getUserName(user)}
              subtitle={t('common.userId', { numericId: user.numericId })}
              actions={<UnblockButton key={user.id} userId={user.id} />}
              onPress={() => navigation.navigate('Profile', { userId: user.id })}
            />
          )}
          ListFooterComponent={
            <Text variant="subtitle" color="text-secondary" className="p-4">
              {t('contacts.blocking.listNote')}
            </Text>
          }
        />
      )}
    </Screen>
  );
}
