import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { AddressInput } from '@/hooks/auth/addressInput';
import type { CodeIntent } from '@/services/session/createAuthService';

export type TabParams = {
  Chats: undefined;
  Contacts: undefined;
  Me: undefined;
};

export type StackParams = {
  Welcome: undefined;
  SignUp: { address: AddressInput };
  ResetPassword: { address: AddressInput };
  EnterCode: { intent: CodeIntent };

  ChooseLanguage: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Conversation: { conversationId: string };
  AddFriend: undefined;
  FriendRequests: undefined;
  Profile: { userId: string };
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;
