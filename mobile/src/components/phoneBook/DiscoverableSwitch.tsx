import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwitchField } from '@/components/ui/SwitchField';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { useAccountSetting } from '@/hooks/account/useAccountSetting';

export function DiscoverableSwitch(): ReactNode {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  const [isDiscoverable = false, setIsDiscoverable] = useAccountSetting('discoverableByPhone');
  return (
    <View className="px-4 py-3">
      <SwitchField label={t('contacts.phoneBook.discoverable')} value={isDiscoverable} onChange={setIsDiscoverable} />
      {account?.hasPhoneNumber === false && (
        <Text
          variant="subtitle"
          color="text-secondary"
          className="mt-1.5 px-4"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {t('contacts.phoneBook.noPhoneNumber')}
        </Text>
      )}
    </View>
  );
}
