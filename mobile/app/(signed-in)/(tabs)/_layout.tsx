import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { TabBar } from '@/components/home/TabBar';

// Off by default in a browser, where the keyboard could then reach the tabs that are out of sight.
if (Platform.OS === 'web') enableScreens();

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="approvals" />
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
