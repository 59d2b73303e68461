import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

const QUICK_EMOJI = ['❤️', '👍', '😂', '😮', '😢', '🙏'];

interface ReactionBarProps {
  ownEmoji: string | null;
  onSelect: (emoji: string) => void;
  onMore: () => void;
}

export function ReactionBar({ ownEmoji, onSelect, onMore }: ReactionBarProps): ReactNode {
  const { t } = useTranslation();
  // An own reaction from the full picker replaces the last emoji, so that a tap can remove it.
  const candidates = ownEmoji ? [...QUICK_EMOJI.slice(0, -1), ownEmoji, ...QUICK_EMOJI] : QUICK_EMOJI;
  return (
    <View className="h-[52px] max-w-full flex-row items-center rounded-full border border-border bg-card px-1">
      {uniq(candidates)
        .slice(0, QUICK_EMOJI.length)
        .map((emoji) => (
          <Pressable
            key={emoji}
            role="button"
            aria-label={t('messages.reactions.react', { emoji })}
            accessibilityState={{ selected: emoji === ownEmoji }}
            onPress={() => onSelect(emoji)}
            className={`size-11 shrink items-center justify-center rounded-full active:opacity-60 ${emoji === ownEmoji ? 'bg-accent/25' : 'bg-card'}`}
          >
            <Text variant="inherit" allowFontScaling={false} className="text-[26px] leading-[34px]">
              {emoji}
            </Text>
          </Pressable>
        ))}
      <IconButton icon="add" variant="neutral" label={t('messages.reactions.more')} onPress={onMore} />
    </View>
  );
}
