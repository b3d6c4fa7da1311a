import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DeskLayout } from '@/components/desk/DeskLayout';
import type { ScreenParams } from '@/services/links';
import { screenNames } from './linking';
import { screenNamed } from './load-screens';
import Tabs from './tabs/navigator';

const screens = screenNames.map((name) => ({ name, component: name === 'Tabs' ? Tabs : screenNamed(name) }));

const Stack = createNativeStackNavigator<ScreenParams>();

export default function Navigator(): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName="Tabs"
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => <DeskLayout state={state}>{children}</DeskLayout>}
    >
      {screens.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
