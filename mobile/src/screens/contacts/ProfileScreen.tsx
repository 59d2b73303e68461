import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COVER_SCROLL_DISTANCE, CoverControls } from '@/components/contacts/CoverControls';
import { ProfileCards } from '@/components/contacts/ProfileCards';
import { ProfileHeader } from '@/components/contacts/ProfileHeader';
import { ContentColumn } from '@/components/ui/ContentColumn';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { useProfile } from '@/hooks/contacts/useProfile';
import type { ScreenProps } from '@/navigation/routes';

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactNode {
  const insets = useSafeAreaInsets();
  const getUserName = useGetUserName();
  const [isAtTop, setIsAtTop] = useState(true);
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
      <FormScrollView
        className="pb-4"
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < COVER_SCROLL_DISTANCE)}
      >
        <ProfileHeader user={user} />
        {isAtTop && <CoverControls />}
        <ContentColumn>{!user.isDeleted && <ProfileCards user={user} />}</ContentColumn>
        <View style={{ height: insets.bottom }} />
      </FormScrollView>
      {!isAtTop && (
        <View className="absolute inset-x-0 top-0">
          <Header title={getUserName(user)} />
        </View>
      )}
    </View>
  );
}
