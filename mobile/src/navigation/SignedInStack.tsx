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
import { ConfirmDeviceLinkScreen } from '@/screens/devices/ConfirmDeviceLinkScreen';
import { MyDevicesScreen } from '@/screens/devices/MyDevicesScreen';
import { AddAssistantGroupsScreen } from '@/screens/groups/AddAssistantGroupsScreen';
import { AddGroupMembersScreen } from '@/screens/groups/AddGroupMembersScreen';
import { GroupAssistantScreen } from '@/screens/groups/GroupAssistantScreen';
import { GroupInfoScreen } from '@/screens/groups/GroupInfoScreen';
import { GroupMembersScreen } from '@/screens/groups/GroupMembersScreen';
import { MessageReadersScreen } from '@/screens/groups/MessageReadersScreen';
import { NewGroupScreen } from '@/screens/groups/NewGroupScreen';
import { AppearanceScreen } from '@/screens/me/AppearanceScreen';
import { AppLanguageScreen } from '@/screens/me/AppLanguageScreen';
import { ChangeAddressScreen } from '@/screens/me/ChangeAddressScreen';
import { ChangePasswordScreen } from '@/screens/me/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/me/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/me/EditProfileScreen';
import { EnterAccountCodeScreen } from '@/screens/me/EnterAccountCodeScreen';
import { NotificationSettingsScreen } from '@/screens/me/NotificationSettingsScreen';
import { PrivacyScreen } from '@/screens/me/PrivacyScreen';
import { StorageScreen } from '@/screens/me/StorageScreen';
import { TranslationLanguageScreen } from '@/screens/me/TranslationLanguageScreen';
import { VideoPlayerScreen } from '@/screens/media/VideoPlayerScreen';
import { ComposeMomentScreen } from '@/screens/moments/ComposeMomentScreen';
import { MomentActivityScreen } from '@/screens/moments/MomentActivityScreen';
import { MomentDetailScreen } from '@/screens/moments/MomentDetailScreen';
import { UserMomentsScreen } from '@/screens/moments/UserMomentsScreen';
import { ChatPhotoViewerScreen } from '@/screens/photos/ChatPhotoViewerScreen';
import { PhotoPreviewScreen } from '@/screens/photos/PhotoPreviewScreen';
import { PhotoViewerScreen } from '@/screens/photos/PhotoViewerScreen';
import { SharedMediaScreen } from '@/screens/photos/SharedMediaScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';

import { Stack, useStackOptions } from './Stack';
import { Tabs } from './Tabs';

export function SignedInStack({ isNewAccount }: { isNewAccount: boolean }): ReactNode {
  const stackOptions = useStackOptions();
  return (
    <Stack.Navigator initialRouteName={isNewAccount ? 'ChooseLanguage' : 'Tabs'} screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ChooseLanguage" component={ChooseLanguageScreen} />
      <Stack.Screen name="Conversation" component={ConversationScreen} getId={({ params }) => params.conversationId} />
      <Stack.Screen name="ChatOptions" component={ChatOptionsScreen} getId={({ params }) => params.conversationId} />
      <Stack.Screen name="VideoPlayer" component={VideoPlayerScreen} />
      <Stack.Screen
        name="Search"
        component={SearchScreen}
        options={{ animation: stackOptions.animation ?? 'fade', keyboardHandlingEnabled: false }}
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
      <Stack.Screen name="SharedMedia" component={SharedMediaScreen} />
      {/* The screen below shows through while a photo is swiped away. */}
      <Stack.Group screenOptions={{ presentation: 'transparentModal', gestureEnabled: false }}>
        <Stack.Screen name="PhotoPreview" component={PhotoPreviewScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="ChatPhotoViewer" component={ChatPhotoViewerScreen} />
      </Stack.Group>
      <Stack.Screen name="ComposeMoment" component={ComposeMomentScreen} />
      <Stack.Screen name="MomentActivity" component={MomentActivityScreen} />
      <Stack.Screen name="MomentDetail" component={MomentDetailScreen} />
      <Stack.Screen name="UserMoments" component={UserMomentsScreen} getId={({ params }) => params.userId} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ChangeAddress" component={ChangeAddressScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="EnterAccountCode" component={EnterAccountCodeScreen} />
      <Stack.Screen name="AppLanguage" component={AppLanguageScreen} />
      <Stack.Screen name="TranslationLanguage" component={TranslationLanguageScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Storage" component={StorageScreen} />
      <Stack.Screen name="MyDevices" component={MyDevicesScreen} />
      <Stack.Screen name="ConfirmDeviceLink" component={ConfirmDeviceLinkScreen} />
    </Stack.Navigator>
  );
}
