import type { FriendRequest } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FriendRequestList } from '@/components/contacts/FriendRequestList';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePendingRequestCount } from '@/hooks/contacts/useFriendRequests';
import type { ScreenProps } from '@/navigation/routes';

const DIRECTIONS = ['received', 'sent'] as const;

export function FriendRequestsScreen({ navigation }: ScreenProps<'FriendRequests'>): ReactNode {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<FriendRequest['direction']>('received');
  const counts = { received: usePendingRequestCount('received'), sent: usePendingRequestCount('sent') };
  const segments = DIRECTIONS.map((value) => ({
    value,
    label: t(`contacts.requests.${value}`) + (counts[value] > 0 ? ` · ${counts[value]}` : ''),
  }));

  return (
    <Screen
      header={
        <Header
          title={t('contacts.requests.title')}
          actions={
            <IconButton
              icon="person-add"
              label={t('contacts.addFriend')}
              onPress={() => navigation.navigate('AddFriend')}
            />
          }
        />
      }
    >
      <View className="px-4 pb-1.5 pt-3">
        <SegmentedControl segments={segments} selectedValue={direction} onChange={setDirection} />
      </View>
      <FriendRequestList key={direction} direction={direction} />
    </Screen>
  );
}
