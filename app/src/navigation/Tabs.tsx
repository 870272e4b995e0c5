import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useDailyContactsSync } from '../hooks/useDailyContactsSync';
import { Interests } from '../screens/approaches/Interests';
import { Chats } from '../screens/chat/Chats';
import { Network } from '../screens/network/Network';
import { Feed } from '../screens/profiles/Feed';
import { More } from '../screens/settings/More';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  useDailyContactsSync();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Feed" component={Feed} />
      <Tab.Screen name="Interests" component={Interests} />
      <Tab.Screen name="Chats" component={Chats} />
      <Tab.Screen name="Network" component={Network} />
      <Tab.Screen name="More" component={More} />
    </Tab.Navigator>
  );
}
