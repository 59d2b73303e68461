import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangePictureButton } from '@/components/account/ChangePictureButton';
import { DisplayNameRow } from '@/components/account/DisplayNameRow';
import { SettingsScreen } from '@/components/account/SettingsScreen';
import { SignInCard } from '@/components/account/SignInCard';
import { Cover } from '@/components/contacts/Cover';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { CardNote } from '@/components/ui/CardNote';
import { CardRow } from '@/components/ui/CardRow';
import { Icon } from '@/components/ui/Icon';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useAccount } from '@/hooks/account/useAccount';
import { useCopyNumericId } from '@/hooks/account/useCopyNumericId';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const copyNumericId = useCopyNumericId();
  const accountQuery = useAccount();
  const account = accountQuery.data;

  if (!account) {
    return (
      <SettingsScreen title={t('account.edit')}>
        <QueryFallback query={accountQuery} />
      </SettingsScreen>
    );
  }
  return (
    <SettingsScreen title={t('account.edit')}>
      <View className="mx-4 mt-3 overflow-hidden rounded-2xl">
        <Cover user={account} height={160} />
        <View className="absolute end-1.5 top-1.5">
          <ChangePictureButton kind="cover" hasPicture={account.coverUrl !== null} />
        </View>
      </View>
      <View className="-mt-14 self-center px-1.5">
        <View className="rounded-full bg-grouped-background p-1">
          <Avatar user={account} size={104} />
        </View>
        <View className="absolute bottom-0 end-0 rounded-full bg-grouped-background">
          <ChangePictureButton kind="avatar" hasPicture={account.avatarUrl !== null} />
        </View>
      </View>
      <Card>
        <DisplayNameRow displayName={account.displayName} />
        <CardRow
          icon="badge"
          tileColor="tile-indigo"
          label={t('account.id')}
          value={String(account.numericId)}
          trailing={<Icon name="content-copy" size={20} />}
          onPress={() => copyNumericId(account.numericId)}
        />
      </Card>
      <CardNote>{t('account.idNote')}</CardNote>
      <SignInCard account={account} />
      <CardNote>{t('account.signInNote')}</CardNote>
    </SettingsScreen>
  );
}
