import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Reaction } from '@tern/protocol';
import { clamp, sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type ListRenderItemInfo } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, SHEET_FRAME_HEIGHT } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useUserName } from '@/hooks/contacts/useUserName';
import { useUserProfile } from '@/hooks/contacts/useUserProfile';
import { countReactions } from '@/utils/countReactions';

const TAB_BAR_HEIGHT = 44;
const ROW_HEIGHT = 64;
const MIN_VISIBLE_ROW_COUNT = 2;
const MAX_VISIBLE_ROW_COUNT = 6;

interface ReactionsSheetProps {
  reactions: Reaction[];
  onRemove: (emoji: string) => void;
  onClose: () => void;
}

function FilterTab({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View className={`rounded-full px-3.5 py-1.5 ${isSelected ? 'bg-primary-soft' : 'bg-input-background'}`}>
        <Text variant="callout" weight="medium" color={isSelected ? 'link' : 'text-secondary'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

function ReactionRow({ reaction: { userId, emoji }, onPress }: { reaction: Reaction; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const user = useUserProfile(userId);
  const name = useUserName(userId);
  const isOwnReaction = useOwnUserId() === userId;
  return (
    <ListRow
      leading={user ? <Avatar user={user} size={44} /> : <View className="size-11 rounded-full bg-input-background" />}
      title={isOwnReaction ? t('messages.you') : (name ?? t('common.loading'))}
      subtitle={isOwnReaction ? t('messages.reactions.remove') : undefined}
      trailing={<Text variant="headline">{emoji}</Text>}
      onPress={onPress}
    />
  );
}

export function ReactionsSheet({ reactions, onRemove, onClose }: ReactionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ownUserId = useOwnUserId();
  const [chosenEmoji, setChosenEmoji] = useState<string>();
  const visibleRowCount = clamp(reactions.length, MIN_VISIBLE_ROW_COUNT, MAX_VISIBLE_ROW_COUNT);
  const height = SHEET_FRAME_HEIGHT + TAB_BAR_HEIGHT + visibleRowCount * ROW_HEIGHT + useSafeAreaInsets().bottom;
  const filterEmoji = reactions.find(({ emoji }) => emoji === chosenEmoji)?.emoji;
  const matchingReactions = reactions.filter(({ emoji }) => !filterEmoji || emoji === filterEmoji);

  function handleRowPress({ userId, emoji }: Reaction): void {
    onClose();
    if (userId === ownUserId) {
      onRemove(emoji);
    } else {
      navigation.navigate('Profile', { userId });
    }
  }

  return (
    <Sheet title={t('messages.reactions.title')} height={height} onClose={onClose}>
      <View>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View role="tablist" className="flex-row gap-2 px-4">
            <FilterTab
              label={t('messages.reactions.all', { count: reactions.length })}
              isSelected={!filterEmoji}
              onPress={() => setChosenEmoji(undefined)}
            />
            {countReactions(reactions).map(({ emoji, count }) => (
              <FilterTab
                key={emoji}
                label={`${emoji} ${count}`}
                isSelected={emoji === filterEmoji}
                onPress={() => setChosenEmoji(emoji)}
              />
            ))}
          </View>
        </ScrollView>
      </View>
      <BottomSheetFlatList
        data={sortBy(matchingReactions, [({ userId }) => userId !== ownUserId])}
        keyExtractor={({ userId }: Reaction) => userId}
        renderItem={({ item }: ListRenderItemInfo<Reaction>) => (
          <ReactionRow reaction={item} onPress={() => handleRowPress(item)} />
        )}
      />
    </Sheet>
  );
}
