import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SignOutRow } from '@/components/account/SignOutRow';
import { ProfileSummary } from '@/components/contacts/ProfileSummary';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account/useAccount';
import { useCopyNumericId } from '@/hooks/account/useCopyNumericId';

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  const copyNumericId = useCopyNumericId();

  return (
    <Screen background="grouped" hasBottomInset={false}>
      <OfflineBanner />
      <ScrollView contentContainerClassName="pb-4">
        {account && (
          <Card>
            <View className="p-4">
              <ProfileSummary
                user={account}
                trailing={
                  <IconButton
                    icon="content-copy"
                    variant="soft"
                    label={t('me.copyId')}
                    onPress={() => copyNumericId(account.numericId)}
                  />
                }
              />
            </View>
          </Card>
        )}
        <Card>
          <SignOutRow />
        </Card>
      </ScrollView>
    </Screen>
  );
}
