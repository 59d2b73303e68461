import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

const SHIFT_DURATION_MS = 160;

interface CategoryRowProps {
  name: string;
  contactCount: number;
  index: number;
  /** Differs from `index` while a drag displaces the row. */
  displayedIndex: number;
  rowCount: number;
  rowHeight: number;
  isDragged: boolean;
  onPress: () => void;
  onDrag: (targetIndex: number) => void;
  /** Receives `index` if the drag is cancelled. */
  onDrop: (targetIndex: number) => void;
}

/** An absolutely positioned row of `CategoryList`, with a drag handle. */
export function CategoryRow(props: CategoryRowProps): ReactNode {
  const { index, displayedIndex, rowCount, rowHeight, isDragged } = props;
  const { t } = useTranslation();
  const draggedTop = useSharedValue<number | null>(null);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: draggedTop.get() ?? withTiming(displayedIndex * rowHeight, { duration: SHIFT_DURATION_MS }) },
    ],
  }));

  function getTop(translationY: number): number {
    return clamp(index * rowHeight + translationY, 0, (rowCount - 1) * rowHeight);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationY }) => {
      draggedTop.set(getTop(translationY));
      props.onDrag(Math.round(getTop(translationY) / rowHeight));
    })
    .onEnd(({ translationY }, isCompleted) => {
      draggedTop.set(null);
      props.onDrop(isCompleted ? Math.round(getTop(translationY) / rowHeight) : index);
    });

  return (
    <Animated.View
      style={[{ position: 'absolute', width: '100%', height: rowHeight, zIndex: isDragged ? 1 : 0 }, positionStyle]}
    >
      <View className={`flex-1 flex-row ${isDragged ? 'bg-primary-soft' : 'bg-card'}`}>
        <Pressable
          role="button"
          onPress={props.onPress}
          className="flex-1 flex-row items-center gap-3 ps-4 active:opacity-60"
        >
          <IconTile icon="label" color="tile-amber" />
          <View className="flex-1 items-start">
            <Text weight="medium" numberOfLines={1}>
              {props.name}
            </Text>
            <Text variant="subtitle" color="text-secondary" numberOfLines={1}>
              {t('contacts.categories.contactCount', { count: props.contactCount })}
            </Text>
          </View>
          <Icon name="more-horiz" size={22} />
        </Pressable>
        <GestureDetector gesture={dragGesture}>
          <View testID="drag-handle" collapsable={false} className="w-14 items-center justify-center">
            <Icon name="drag-handle" />
          </View>
        </GestureDetector>
        {displayedIndex > 0 && !isDragged && <View className="absolute end-0 start-[60px] top-0 h-px bg-border" />}
      </View>
    </Animated.View>
  );
}
