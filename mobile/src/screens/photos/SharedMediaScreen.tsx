import { SHARED_MEDIA_TYPES, type SharedMediaType } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SharedMediaList } from '@/components/sharedMedia/SharedMediaList';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ScreenProps } from '@/navigation/routes';

export function SharedMediaScreen({ route }: ScreenProps<'SharedMedia'>): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState<SharedMediaType>('photos');
  const segments = SHARED_MEDIA_TYPES.map((value) => ({ value, label: t(`photos.shared.types.${value}`) }));
  return (
    <Screen header={<Header title={t('photos.shared.title')} />}>
      <View className="px-4 pb-1.5 pt-3">
        <SegmentedControl segments={segments} selectedValue={type} onChange={setType} />
      </View>
      <SharedMediaList key={type} conversationId={route.params.conversationId} type={type} />
    </Screen>
  );
}
