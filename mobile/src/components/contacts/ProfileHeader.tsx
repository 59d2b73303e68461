import { useIsFocused } from '@react-navigation/native';
import type { UserProfile } from '@tern/protocol';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { usePresenceText } from '@/hooks/contacts/usePresence';

import { Cover } from './Cover';

const COVER_HEIGHT = 168;

export function ProfileHeader({ user }: { user: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const getUserName = useGetUserName();
  const name = getUserName(user);
  const details = [t('common.userId', { numericId: user.numericId }), usePresenceText(user.id)];

  return (
    <View>
      {useIsFocused() && <StatusBar style="light" />}
      <Cover user={user} height={COVER_HEIGHT + insets.top} />
      <View className="absolute start-2.5" style={{ top: insets.top + 6, marginLeft: insets.left }}>
        <IconButton icon="arrow-back" variant="overlay" label={t('common.back')} onPress={() => navigation.goBack()} />
      </View>
      <View className="-mt-14 items-center px-6 pb-1">
        <View className="rounded-full bg-grouped-background p-1">
          <Avatar user={user} size={96} />
        </View>
        <Text role="heading" variant="profileName" weight="bold" className="mt-1.5 text-center">
          {name}
        </Text>
        {!user.isDeleted && name !== user.displayName && (
          <Text variant="callout" className="text-center">
            {user.displayName}
          </Text>
        )}
        <Text variant="preview" color="text-secondary" className="mt-0.5 text-center">
          {user.isDeleted ? t('contacts.chatNotice.deleted') : details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
