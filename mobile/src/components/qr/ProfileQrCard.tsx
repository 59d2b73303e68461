import { formatProfileLink, type UserProfile } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Cover } from '@/components/contacts/Cover';
import { ProfileActionButton } from '@/components/contacts/ProfileActionButton';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useProfileLinkActions } from '@/hooks/qr/useProfileLinkActions';

import { QrCode } from './QrCode';

export function ProfileQrCard({ user }: { user: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { shareLink, copyLink } = useProfileLinkActions(user);

  return (
    <ScrollView contentContainerClassName="w-full max-w-form gap-3 self-center p-4">
      <View className="overflow-hidden rounded-2xl bg-card">
        <Cover user={user} height={132} />
        <View className="-mt-11 items-center px-5 pb-6">
          <View className="rounded-full bg-card p-1">
            <Avatar user={user} size={80} />
          </View>
          <Text variant="title" weight="bold" className="mt-1 text-center">
            {user.displayName}
          </Text>
          <Text variant="preview" color="text-secondary" className="mb-3">
            {t('common.userId', { numericId: user.numericId })}
          </Text>
          <QrCode payload={formatProfileLink(user.id)} label={t('contacts.qr.codeLabel')} />
          <Text variant="preview" color="text-secondary" className="mt-3 text-center">
            {t('contacts.qr.myCodeHint')}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2.5">
        <ProfileActionButton icon="share" label={t('contacts.qr.share')} onPress={shareLink} />
        <ProfileActionButton icon="link" label={t('contacts.qr.copyLink')} onPress={copyLink} />
        <ProfileActionButton
          icon="qr-code-scanner"
          label={t('contacts.qr.scan')}
          onPress={() => navigation.navigate('ScanQr', undefined, { pop: true })}
        />
      </View>
    </ScrollView>
  );
}
