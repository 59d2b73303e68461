import type { UserProfile } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useRelation } from '@/hooks/contacts/useRelation';

import { RelationActions } from './RelationActions';
import { RelationStatus } from './RelationStatus';

export function DirectChatNotice({ peer }: { peer: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const relation = useRelation(peer.id);

  function renderContent(): ReactNode {
    if (peer.isDeleted) {
      return (
        <Text variant="preview" color="text-secondary" className="text-center">
          {t('contacts.chatNotice.deleted')}
        </Text>
      );
    }
    if (relation.type === 'blocked' || relation.type === 'pending') {
      return <RelationActions userId={peer.id} />;
    }
    return (
      <RelationStatus text={t('contacts.chatNotice.notFriends')}>
        <Button
          label={t('contacts.addFriend')}
          icon="person-add"
          isSmall
          onPress={() => navigation.navigate('Profile', { userId: peer.id })}
        />
      </RelationStatus>
    );
  }

  return (
    <BottomBar>
      <View className="min-h-14 justify-center px-4 py-2">{renderContent()}</View>
    </BottomBar>
  );
}
