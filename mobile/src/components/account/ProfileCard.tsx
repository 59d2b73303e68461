import type { Account } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ProfileSummary } from '@/components/contacts/ProfileSummary';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';

export function ProfileCard({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card>
      <View className="flex-row items-center pe-4">
        <Pressable
          role="button"
          accessibilityHint={t('account.edit')}
          onPress={() => navigation.navigate('EditProfile')}
          className="flex-1 p-4 pe-2 active:opacity-60"
        >
          <ProfileSummary user={account} />
          <View className="absolute start-[58px] top-1/2 mt-2.5 size-6 items-center justify-center rounded-full border-2 border-card bg-primary">
            <Icon name="edit" size={12} color="white" />
          </View>
        </Pressable>
        <IconButton
          icon="qr-code-2"
          variant="soft"
          label={t('me.myQrCode')}
          onPress={() => navigation.navigate('MyQrCode')}
        />
      </View>
    </Card>
  );
}
