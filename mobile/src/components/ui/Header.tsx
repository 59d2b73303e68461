import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '@/hooks/app/useAppNavigation';

import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Text, COMPACT_MAX_FONT_SCALE } from './Text';

export const HEADER_HEIGHT = 56;

interface HeaderProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  hasBackButton?: boolean;
  backIcon?: 'arrow-back' | 'close';
  actions?: ReactNode;
}

/** `children` replace the title. */
export function Header({
  title,
  subtitle,
  hasBackButton = true,
  backIcon = 'arrow-back',
  actions,
  children,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="z-10">
      <View
        className={`border-b ${title || children ? 'border-border bg-header-background' : 'border-background bg-background'}`}
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <View
          className={`min-h-14 w-full max-w-content flex-row items-center self-center pe-1.5 ${hasBackButton ? 'ps-1.5' : 'ps-2.5'}`}
        >
          {hasBackButton && <IconButton icon={backIcon} label={t('common.back')} onPress={() => navigation.goBack()} />}
          <View className="flex-1 px-1.5">
            {children}
            {title && (
              <Text
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                role="heading"
                variant="title"
                weight="bold"
                numberOfLines={1}
              >
                {title}
              </Text>
            )}
            {subtitle && (
              <Text
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                variant="subtitle"
                color="text-secondary"
                numberOfLines={1}
              >
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
      </View>
      <OfflineBanner />
    </View>
  );
}
