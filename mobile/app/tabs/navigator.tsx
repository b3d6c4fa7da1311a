import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { TabBar } from '@/components/home/TabBar';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import type { TabParams } from '@/services/links';
import { screenNamed } from '../load-screens';
import Approvals from './approvals';
import Home from './home';

// Off by default in a browser, where the keyboard could then reach the tabs that are out of sight.
if (Platform.OS === 'web') enableScreens();

const Profile = screenNamed('Profile');
const Tab = createBottomTabNavigator<TabParams>();

export default function Tabs(): ReactNode {
  const isDesk = useIsDesk();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(bar) => !isDesk && <TabBar {...bar} />}>
      <Tab.Screen name="Home" component={Home} />
      <Tab.Screen name="Approvals" component={Approvals} />
      <Tab.Screen name="Profile" component={Profile} />
    </Tab.Navigator>
  );
}
