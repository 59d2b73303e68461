import type { ReactNode } from 'react';

import { ChooseLanguageScreen } from '@/screens/auth/ChooseLanguageScreen';
import { ConversationScreen } from '@/screens/chats/ConversationScreen';
import { AddFriendScreen } from '@/screens/contacts/AddFriendScreen';
import { FriendRequestsScreen } from '@/screens/contacts/FriendRequestsScreen';
import { ProfileScreen } from '@/screens/contacts/ProfileScreen';

import { Stack, useStackOptions } from './Stack';
import { Tabs } from './Tabs';

export function SignedInStack({ isNewAccount }: { isNewAccount: boolean }): ReactNode {
  return (
    <Stack.Navigator initialRouteName={isNewAccount ? 'ChooseLanguage' : 'Tabs'} screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ChooseLanguage" component={ChooseLanguageScreen} />
      <Stack.Screen name="Conversation" component={ConversationScreen} getId={({ params }) => params.conversationId} />
      <Stack.Screen name="AddFriend" component={AddFriendScreen} />
      <Stack.Screen name="FriendRequests" component={FriendRequestsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} getId={({ params }) => params.userId} />
    </Stack.Navigator>
  );
}
