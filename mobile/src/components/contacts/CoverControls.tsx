import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '@/components/ui/ContentColumn';
import { HEADER_HEIGHT } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';

/** The height of a cover at the top of a screen, below the status bar. */
export const COVER_HEIGHT = 168;
/** Past this scroll offset the controls are out of view, and the screen shows a Header instead. */
export const COVER_SCROLL_DISTANCE = HEADER_HEIGHT;

interface CoverControlsProps {
  title?: string;
  hasBackButton?: boolean;
  actions?: ReactNode;
}

/** A header that lies over the cover at the top of a screen. */
export function CoverControls({ title, hasBackButton = true, actions }: CoverControlsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0" style={{ top }}>
      {isFocused && <StatusBar style="light" />}
      <ContentColumn>
        <View className="h-14 flex-row items-center gap-1.5 px-2.5">
          {hasBackButton && (
            <IconButton
              icon="arrow-back"
              variant="overlay"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          {title && (
            <Text
              role="heading"
              variant="profileName"
              weight="bold"
              color="white"
              numberOfLines={1}
              className="me-auto shrink px-1.5"
            >
              {title}
            </Text>
          )}
          {actions}
        </View>
        <View className="ms-4 self-start overflow-hidden rounded-full">
          <OfflineBanner />
        </View>
      </ContentColumn>
    </View>
  );
}
