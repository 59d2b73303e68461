import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProfileCards } from '@/components/contacts/ProfileCards';
import { ProfileHeader } from '@/components/contacts/ProfileHeader';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/contacts/useProfile';
import type { ScreenProps } from '@/navigation/routes';

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactNode {
  const profileQuery = useProfile(route.params.userId);
  const user = profileQuery.data;

  if (!user) {
    return (
      <Screen header={<Header />}>
        <QueryFallback query={profileQuery} />
      </Screen>
    );
  }
  return (
    <View className="flex-1 bg-grouped-background">
      <FormScrollView className="max-w-content pb-12">
        <ProfileHeader user={user} />
        {!user.isDeleted && <ProfileCards user={user} />}
      </FormScrollView>
    </View>
  );
}
