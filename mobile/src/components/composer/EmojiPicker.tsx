import { without } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { EmojiKeyboard } from 'rn-emoji-keyboard';

import { MAX_CONTENT_WIDTH, useTheme, type ColorName } from '@/theme/theme';

import { EMOJI_CATEGORIES, EmojiCategoryTabs, type EmojiCategory } from './EmojiCategoryTabs';

const MIN_EMOJI_SIZE = 24;

const KEYBOARD_STYLES = {
  container: { borderRadius: 0, shadowOpacity: 0, elevation: 0 },
  header: { fontSize: 13, fontWeight: '500', marginTop: 4, marginLeft: 6, marginRight: 6, alignSelf: 'flex-start' },
  // EmojiCategoryTabs replaces the library's tabs, which have no labels and are only 28 points tall.
  category: { container: { display: 'none' } },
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
  const [category, setCategory] = useState<EmojiCategory>('smileys_emotion');
  const { width } = useWindowDimensions();
  // On mount, the library sets its column count to the window's width / (2 * emojiSize), even in a narrower parent.
  const emojiSize = MIN_EMOJI_SIZE * Math.max(1, width / MAX_CONTENT_WIDTH);
  return (
    <>
      <View className="flex-1 overflow-hidden">
        <EmojiKeyboard
          key={`${category}:${width}`}
          disabledCategories={without(EMOJI_CATEGORIES, category)}
          onEmojiSelected={({ emoji }) => onSelect(emoji)}
          emojiSize={emojiSize}
          categoryPosition="bottom"
          disableSafeArea
          translation={t('messages.emojiCategories', { returnObjects: true })}
          styles={KEYBOARD_STYLES}
          theme={{ container: colors[background], header: colors['text-secondary'], skinTonesContainer: colors.pill }}
        />
      </View>
      <EmojiCategoryTabs selectedCategory={category} onSelect={setCategory} />
    </>
  );
}
