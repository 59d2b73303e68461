import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmojiKeyboard } from 'rn-emoji-keyboard';

import { useTheme, type ColorName } from '@/theme/theme';

const KEYBOARD_STYLES = {
  container: { borderRadius: 0, shadowOpacity: 0, elevation: 0 },
  header: { fontSize: 13, fontWeight: '500', marginTop: 4 },
} as const;

interface EmojiPickerProps {
  background: ColorName;
  /** The keyboard memoises its keys, so it may call the function from any earlier render. */
  onSelect: (emoji: string) => void;
}

/** Fills its parent. */
export function EmojiPicker({ background, onSelect }: EmojiPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <EmojiKeyboard
      onEmojiSelected={({ emoji }) => onSelect(emoji)}
      categoryPosition="bottom"
      disableSafeArea
      translation={t('messages.emojiCategories', { returnObjects: true })}
      styles={KEYBOARD_STYLES}
      theme={{
        container: colors[background],
        header: colors['text-secondary'],
        skinTonesContainer: colors.pill,
        category: {
          icon: colors.icon,
          iconActive: colors.link,
          container: colors[background],
          containerActive: colors['primary-soft'],
        },
      }}
    />
  );
}
