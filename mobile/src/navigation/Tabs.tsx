import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useOpenProfileLinks } from '@/hooks/contacts/useOpenProfileLinks';
import { useNotifications } from '@/hooks/notifications/useNotifications';
import { ChatsScreen } from '@/screens/chats/ChatsScreen';
import { ContactsScreen } from '@/screens/contacts/ContactsScreen';
import { MeScreen } from '@/screens/me/MeScreen';
import { MomentsScreen } from '@/screens/moments/MomentsScreen';

import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactNode {
  useOpenProfileLinks();
  useNotifications();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Chats" component={ChatsScreen} />
      <Tab.Screen name="Contacts" component={ContactsScreen} />
      <Tab.Screen name="Moments" component={MomentsScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
