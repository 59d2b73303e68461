import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';

interface PhotoHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** The bar over the top of a full-screen photo. `children` are its actions. */
export function PhotoHeader({ title, subtitle, onClose, children }: PhotoHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="bg-black/70" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {useIsFocused() && <StatusBar style="light" />}
      <View className="min-h-14 flex-row items-center px-1.5">
        <IconButton icon="close" color="white" label={t('common.close')} onPress={onClose} />
        <View className="flex-1 items-start px-1.5">
          <Text
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            role="heading"
            variant="heading"
            weight="bold"
            color="white"
            numberOfLines={1}
          >
            {title}
          </Text>
          {subtitle && (
            <Text
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              variant="subtitle"
              color="white"
              numberOfLines={1}
              className="opacity-80"
            >
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
      <OfflineBanner />
    </View>
  );
}

/** The bar over the bottom of a full-screen photo. */
export function PhotoFooter({ children }: PropsWithChildren): ReactNode {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View className="bg-black/70" style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}>
      <View className="w-full max-w-content self-center">{children}</View>
    </View>
  );
}
