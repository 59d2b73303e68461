import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { useAppearance } from '@/hooks/account/useAppearance';
import type { AppearanceMode } from '@/services/appearance';

import { ThemePreview } from './ThemePreview';

export function AppearanceOption({ mode }: { mode: AppearanceMode }): ReactNode {
  const { t } = useTranslation();
  const appearance = useAppearance();
  const isSelected = appearance.mode === mode;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => appearance.setMode(mode)}
      className="max-w-[120px] flex-1 items-center gap-1.5 active:opacity-70"
    >
      <View className={`mb-1 w-full rounded-2xl border-2 p-0.5 ${isSelected ? 'border-link' : 'border-border'}`}>
        <View className="h-[150px] overflow-hidden rounded-xl">
          <ThemePreview scheme={mode === 'dark' ? 'dark' : 'light'} />
          {mode === 'system' && (
            <View className="absolute inset-y-0 end-0 w-1/2 items-end overflow-hidden">
              <View className="h-full w-[200%]">
                <ThemePreview scheme="dark" />
              </View>
            </View>
          )}
        </View>
      </View>
      <Text
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        variant="preview"
        weight="medium"
        color={isSelected ? 'link' : 'text-primary'}
        className="text-center"
      >
        {t(`me.appearance.${mode}`)}
      </Text>
      <SelectionMark type="radio" isSelected={isSelected} />
    </Pressable>
  );
}
