import { ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { Icon, type IconName } from '@/components/kit/Icon';
import { ToastHost } from '@/components/kit/ToastHost';
import { navigationTheme, paperTheme } from '@/constants/theme';
import { LanguageProvider } from '@/contexts/language';
import { SessionProvider, useSession } from '@/contexts/session';
import { useDeviceSignals } from '@/hooks/useDeviceSignals';

const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

/** The one gate: a route under `(signed-in)` does not exist for someone who is not. */
function Routes(): ReactNode {
  const signedIn = useSession().employee !== null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  useDeviceSignals();
  return (
    <ThemeProvider value={navigationTheme}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <StatusBar style="dark" />
        <LanguageProvider>
          <SessionProvider>
            <Routes />
            <ToastHost />
          </SessionProvider>
        </LanguageProvider>
      </PaperProvider>
    </ThemeProvider>
  );
}
