import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Attachment } from '@tern/protocol';
import type { CallMedia } from '@tern/protocol';

import type { LocalFile } from '@/adapters/Files';
import type { AddressInput, AddressKind } from '@/hooks/auth/addressInput';
import type { ChatPhotoSelection } from '@/hooks/photos/useChatPhotos';
import type { AccountCodeIntent } from '@/services/account/accountActions';
import type { CodeIntent } from '@/services/session/createAuthService';

export type TabParams = {
  Chats: undefined;
  Contacts: undefined;
  Moments: undefined;
  Me: undefined;
};

export type StackParams = {
  Welcome: undefined;
  SignUp: { address: AddressInput };
  ResetPassword: { address: AddressInput };
  EnterCode: { intent: CodeIntent };
  LinkDevice: undefined;

  ChooseLanguage: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Search: undefined;
  ChatOptions: { conversationId: string };
  /** `focusSeq` jumps to a message and highlights it. The screen then clears it, so the same seq can be set again. */
  Conversation: { conversationId: string; focusSeq?: number; isSearching?: boolean };
  VideoPlayer: { attachment: Attachment };
  NewGroup: undefined;
  GroupInfo: { conversationId: string };
  GroupMembers: { conversationId: string };
  AddGroupMembers: { conversationId: string };
  MessageReaders: { conversationId: string; seq: number };
  GroupAssistant: undefined;
  AddAssistantGroups: undefined;
  AddFriend: undefined;
  FriendRequests: undefined;
  NewGroupCall: { conversationId: string; media: CallMedia };
  PhoneBook: undefined;
  ManageCategories: undefined;
  CategoryMembers: { categoryId: string };
  BlockedUsers: undefined;
  MyQrCode: undefined;
  ScanQr: undefined;
  Profile: { userId: string };

  PhotoPreview: { conversationId: string; files: LocalFile[] };
  PhotoViewer: { photos: Attachment[]; initialIndex?: number };
  ChatPhotoViewer: ChatPhotoSelection;
  SharedMedia: { conversationId: string };

  ComposeMoment: undefined;
  MomentActivity: undefined;
  MomentDetail: { momentId: string; isCommenting?: boolean };
  UserMoments: { userId: string };

  EditProfile: undefined;
  ChangeAddress: { kind: AddressKind };
  ChangePassword: undefined;
  DeleteAccount: undefined;
  EnterAccountCode: { intent: AccountCodeIntent };
  AppLanguage: undefined;
  TranslationLanguage: undefined;
  NotificationSettings: undefined;
  Privacy: undefined;
  Appearance: undefined;
  Storage: undefined;
  MyDevices: undefined;
  ConfirmDeviceLink: { code: string };
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;
