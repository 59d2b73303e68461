import type { UserProfile } from '@tern/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RecentMomentsCard } from '@/components/moments/RecentMomentsCard';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useContact } from '@/hooks/contacts/useContacts';
import { useRelation } from '@/hooks/contacts/useRelation';

import { ContactCategoryRow } from './ContactCategoryRow';
import { EndRelationCard } from './EndRelationCard';
import { FriendActions } from './FriendActions';
import { NicknameRow } from './NicknameRow';
import { RelationActions } from './RelationActions';

export function ProfileCards({ user }: { user: UserProfile }): ReactNode {
  const relation = useRelation(user.id);
  const contact = useContact(user.id);
  const requestNote = relation.type === 'pending' ? relation.request.note : '';

  return (
    <>
      {relation.type === 'friend' ? (
        <FriendActions userId={user.id} />
      ) : (
        <Card>
          <View className="p-4">
            {requestNote !== '' && (
              <View className="mb-2 rounded-xl bg-input-background px-3.5 py-2.5">
                <Text>{requestNote}</Text>
              </View>
            )}
            <RelationActions userId={user.id} />
          </View>
        </Card>
      )}
      {(relation.type === 'friend' || relation.type === 'self') && <RecentMomentsCard userId={user.id} />}
      {contact && (
        <Card>
          <NicknameRow contact={contact} />
          <ContactCategoryRow contact={contact} />
        </Card>
      )}
      {relation.type !== 'self' && <EndRelationCard user={user} />}
    </>
  );
}
