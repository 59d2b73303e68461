import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useServerNow, useTimeFormatter } from '@/hooks/app/useTime';

type PressProps = Pick<PressableProps, 'onPress' | 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'>;

interface ChatRowLayoutProps extends PropsWithChildren<PressProps> {
  leading: ReactNode;
  title: ReactNode;
  isTitleBold?: boolean;
  timestamp: number | undefined;
}

/** A row of the chat list or of search results. `children` fill its second line. */
export function ChatRowLayout({
  leading,
  title,
  isTitleBold = false,
  timestamp,
  children,
  ...pressProps
}: ChatRowLayoutProps): ReactNode {
  const { formatListTime } = useTimeFormatter();
  const now = useServerNow();
  return (
    <Pressable role="button" className="flex-row items-center gap-3 ps-4 active:bg-input-background" {...pressProps}>
      {leading}
      <View className="min-h-[72px] flex-1 justify-center gap-1 border-b border-border py-2 pe-4">
        <View className="flex-row items-center justify-between gap-2">
          <Text weight={isTitleBold ? 'bold' : 'medium'} numberOfLines={1} className="shrink">
            {title}
          </Text>
          {timestamp !== undefined && (
            <Text variant="caption" color="text-secondary" className="shrink-0">
              {formatListTime(timestamp, now)}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-1.5">{children}</View>
      </View>
    </Pressable>
  );
}
