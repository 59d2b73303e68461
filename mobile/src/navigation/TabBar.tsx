import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MomentsTabBadge } from '@/components/moments/MomentsBadges';
import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { useBadgeCount } from '@/hooks/chats/useChatList';
import { usePendingRequestCount } from '@/hooks/contacts/useFriendRequests';

import type { TabParams } from './routes';

interface TabDescription {
  name: keyof TabParams;
  icon: IconName;
  label: string;
  badge?: ReactNode;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useBadgeCount();
  const requestCount = usePendingRequestCount();
  const tabs: TabDescription[] = [
    {
      name: 'Chats',
      icon: 'chat',
      label: t('chats.title'),
      badge: <Badge count={unreadCount} label={t('chats.unreadCount', { count: unreadCount })} />,
    },
    {
      name: 'Contacts',
      icon: 'contacts',
      label: t('contacts.title'),
      badge: <Badge count={requestCount} label={t('contacts.requests.pendingCount', { count: requestCount })} />,
    },
    { name: 'Moments', icon: 'camera', label: t('moments.title'), badge: <MomentsTabBadge /> },
    { name: 'Me', icon: 'person', label: t('me.title') },
  ];

  /** `useScrollToTop` listens for this event. */
  function pressSelectedTab(): void {
    navigation.emit({ type: 'tabPress', target: state.routes[state.index]?.key, canPreventDefault: true });
  }

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {tabs.map(({ name, icon, label, badge }) => {
          const isSelected = state.routeNames[state.index] === name;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={isSelected ? pressSelectedTab : () => navigation.navigate(name)}
              className="h-14 flex-1 items-center justify-center active:opacity-60"
            >
              <Icon name={icon} size={26} color={isSelected ? 'link' : 'icon'} />
              <Text
                variant="caption"
                weight={isSelected ? 'medium' : 'regular'}
                color={isSelected ? 'link' : 'text-secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {label}
              </Text>
              <View className="absolute start-1/2 top-1 ms-1">{badge}</View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
