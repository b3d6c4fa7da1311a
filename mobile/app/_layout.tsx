import { ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { GestureRoot } from '@/components/kit/gesture-root';
import { Icon, type IconName } from '@/components/kit/Icon';
import { ToastHost } from '@/components/kit/ToastHost';
import { fontFiles } from '@/constants/fonts';
import { navigationTheme, paperTheme } from '@/constants/theme';
import { deviceLanguage, LanguageProvider } from '@/contexts/language';
import { SessionProvider, useSession } from '@/contexts/session';
import { useDeviceSignals } from '@/hooks/useDeviceSignals';
import { useI18n } from '@/hooks/useI18n';
import { useLinkAfterSignIn } from '@/hooks/useLinkAfterSignIn';
import { translatorFor } from '@/i18n/translate';
import { describePage, keepPageCurrent, reloadIfOutdated } from '@/services/page';

const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

/** The one gate: a route under `(signed-in)` does not exist for someone who is not. */
function Routes(): ReactNode {
  const signedIn = useSession().employee !== null;
  const { t, language } = useI18n();
  useLinkAfterSignIn(signedIn);
  useEffect(() => describePage(language, t('common.appName')), [language, t]);

  return (
    <>
      <StatusBar style={signedIn ? 'dark' : 'light'} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      {/* Keyed, so that one user's message is not left for the next. */}
      <ToastHost key={String(signedIn)} />
    </>
  );
}

export default function RootLayout(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  useDeviceSignals();
  useEffect(keepPageCurrent, []);

  return (
    <GestureRoot>
      <ThemeProvider value={navigationTheme}>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          <LanguageProvider>
            <SessionProvider>{(fontsLoaded || fontError) && <Routes />}</SessionProvider>
          </LanguageProvider>
        </PaperProvider>
      </ThemeProvider>
    </GestureRoot>
  );
}

/** Stands outside every provider, since one of them may be what failed. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const t = translatorFor(deviceLanguage());
  // A part of the old release may be what could not be loaded.
  useEffect(reloadIfOutdated, []);
  return (
    <EmptyState icon="alert-circle-outline" title={t('home.crashed')} message={t('home.crashedHint')}>
      <Button label={t('common.retry')} onPress={retry} />
    </EmptyState>
  );
}
