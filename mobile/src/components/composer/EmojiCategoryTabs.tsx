import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

const TABS = [
  { category: 'smileys_emotion', icon: 'mood' },
  { category: 'people_body', icon: 'emoji-people' },
  { category: 'animals_nature', icon: 'pets' },
  { category: 'food_drink', icon: 'emoji-food-beverage' },
  { category: 'travel_places', icon: 'directions-car' },
  { category: 'activities', icon: 'sports-soccer' },
  { category: 'objects', icon: 'emoji-objects' },
  { category: 'symbols', icon: 'emoji-symbols' },
  { category: 'flags', icon: 'flag' },
] as const;

export const EMOJI_CATEGORIES = TABS.map((tab) => tab.category);

export type EmojiCategory = (typeof EMOJI_CATEGORIES)[number];

interface EmojiCategoryTabsProps {
  selectedCategory: EmojiCategory;
  onSelect: (category: EmojiCategory) => void;
}

export function EmojiCategoryTabs({ selectedCategory, onSelect }: EmojiCategoryTabsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="tablist" className="flex-row border-t border-border px-1">
      {TABS.map(({ category, icon }) => {
        const isSelected = category === selectedCategory;
        return (
          <Pressable
            key={category}
            role="tab"
            aria-label={t(`messages.emojiCategories.${category}`)}
            aria-selected={isSelected}
            onPress={() => onSelect(category)}
            className="h-11 flex-1 items-center justify-center active:opacity-60"
          >
            <View
              className={`size-[34px] items-center justify-center rounded-full ${isSelected ? 'bg-accent/15' : 'bg-accent/0'}`}
            >
              <Icon name={icon} size={22} color={isSelected ? 'link' : 'icon'} />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
