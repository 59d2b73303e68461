import type { ReactNode } from 'react';

import { ChooseLanguageScreen } from '@/screens/auth/ChooseLanguageScreen';
import { NewGroupCallScreen } from '@/screens/calls/NewGroupCallScreen';
import { ChatOptionsScreen } from '@/screens/chats/ChatOptionsScreen';
import { ConversationScreen } from '@/screens/chats/ConversationScreen';
import { AddFriendScreen } from '@/screens/contacts/AddFriendScreen';
import { BlockedUsersScreen } from '@/screens/contacts/BlockedUsersScreen';
import { CategoryMembersScreen } from '@/screens/contacts/CategoryMembersScreen';
import { FriendRequestsScreen } from '@/screens/contacts/FriendRequestsScreen';
import { ManageCategoriesScreen } from '@/screens/contacts/ManageCategoriesScreen';
import { MyQrCodeScreen } from '@/screens/contacts/MyQrCodeScreen';
import { PhoneBookScreen } from '@/screens/contacts/PhoneBookScreen';
import { ProfileScreen } from '@/screens/contacts/ProfileScreen';
import { ScanQrScreen } from '@/screens/contacts/ScanQrScreen';
import { AddAssistantGroupsScreen } from '@/screens/groups/AddAssistantGroupsScreen';
import { AddGroupMembersScreen } from '@/screens/groups/AddGroupMembersScreen';
import { GroupAssistantScreen } from '@/screens/groups/GroupAssistantScreen';
import { GroupInfoScreen } from '@/screens/groups/GroupInfoScreen';
import { GroupMembersScreen } from '@/screens/groups/GroupMembersScreen';
import { MessageReadersScreen } from '@/screens/groups/MessageReadersScreen';
import { NewGroupScreen } from '@/screens/groups/NewGroupScreen';
import { VideoPlayerScreen } from '@/screens/media/VideoPlayerScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';

import { ME_SCREENS } from './meScreens';
import { MOMENT_SCREENS } from './momentScreens';
import { PHOTO_SCREENS } from './photoScreens';
import { Stack, useStackOptions } from './Stack';
import { Tabs } from './Tabs';

export function SignedInStack({ isNewAccount }: { isNewAccount: boolean }): ReactNode {
  return (
    <Stack.Navigator initialRouteName={isNewAccount ? 'ChooseLanguage' : 'Tabs'} screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ChooseLanguage" component={ChooseLanguageScreen} />
      <Stack.Screen name="Conversation" component={ConversationScreen} getId={({ params }) => params.conversationId} />
      <Stack.Screen name="ChatOptions" component={ChatOptionsScreen} getId={({ params }) => params.conversationId} />
      <Stack.Screen name="VideoPlayer" component={VideoPlayerScreen} />
      <Stack.Screen
        name="Search"
        component={SearchScreen}
        options={{ animation: 'fade', keyboardHandlingEnabled: false }}
      />
      <Stack.Screen name="NewGroupCall" component={NewGroupCallScreen} />
      <Stack.Screen name="NewGroup" component={NewGroupScreen} />
      <Stack.Screen name="GroupInfo" component={GroupInfoScreen} />
      <Stack.Screen name="GroupMembers" component={GroupMembersScreen} />
      <Stack.Screen name="AddGroupMembers" component={AddGroupMembersScreen} />
      <Stack.Screen name="MessageReaders" component={MessageReadersScreen} />
      <Stack.Screen name="GroupAssistant" component={GroupAssistantScreen} />
      <Stack.Screen name="AddAssistantGroups" component={AddAssistantGroupsScreen} />
      <Stack.Screen name="AddFriend" component={AddFriendScreen} />
      <Stack.Screen name="FriendRequests" component={FriendRequestsScreen} />
      <Stack.Screen name="PhoneBook" component={PhoneBookScreen} />
      <Stack.Screen name="ManageCategories" component={ManageCategoriesScreen} />
      <Stack.Screen name="CategoryMembers" component={CategoryMembersScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="MyQrCode" component={MyQrCodeScreen} />
      <Stack.Screen name="ScanQr" component={ScanQrScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} getId={({ params }) => params.userId} />
      {PHOTO_SCREENS}
      {MOMENT_SCREENS}
      {ME_SCREENS}
    </Stack.Navigator>
  );
}
