import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScrollView } from '@/components/ui/FormScrollView';
import type { UserSearch } from '@/hooks/contacts/useUserSearch';

import { AddFriendOptions } from './AddFriendOptions';
import { ProfileSummary } from './ProfileSummary';
import { RelationActions } from './RelationActions';

export function UserSearchResults({ users }: { users: UserSearch['data'] }): ReactNode {
  const { t } = useTranslation();

  if (!users) {
    return <AddFriendOptions />;
  }
  if (users.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        title={t('contacts.search.notFoundTitle')}
        description={t('contacts.search.notFoundDescription')}
      />
    );
  }
  return (
    <FormScrollView className="pb-4 pt-1">
      {users.map((user) => (
        <Card key={user.id}>
          <View className="p-4">
            <ProfileSummary user={user} />
            <View className="mt-4">
              <RelationActions userId={user.id} />
            </View>
          </View>
        </Card>
      ))}
    </FormScrollView>
  );
}
