import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/frames/CrashBoundary';
import { OpenInApp } from '@/components/frames/OpenInApp';
import { GestureRoot } from '@/components/kit/buttons/gesture-root';
import { Icon, type IconName } from '@/components/kit/text/Icon';
import { ToastHost } from '@/components/kit/feedback/ToastHost';
import { fontFiles } from '@/constants/fonts';
import { paperTheme } from '@/constants/theme';
import { LanguageProvider } from '@/contexts/language';
import { SessionProvider, useSession } from '@/contexts/session';
import { useDeviceSignals } from '@/hooks/device/useDeviceSignals';
import { useI18n } from '@/hooks/wording/useI18n';
import { holdIncomingLinks, setEntryPath } from '@/services/entry-link';
import { describePage, keepPageCurrent } from '@/services/page';
import { homePath } from './linking';
import SignIn from './sign-in';
import SignedIn from './signed-in';

const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

/** The one gate: the navigator, and so every other screen, exists only for someone who is signed in. */
function Gate(): ReactNode {
  const { employee, expired } = useSession();
  const userId = employee?.id;
  const signedIn = employee !== null;
  const { t, language } = useI18n();
  const [signInWasShown, setSignInWasShown] = useState(false);
  if (!signedIn && !signInWasShown) setSignInWasShown(true);
  const lastVisit = useRef<{ userId: string; path: string }>(undefined);

  useEffect(() => describePage(language, t('common.appName')), [language, t]);
  useEffect(() => {
    const last = lastVisit.current;
    // A session may turn out to have ended just as a link from mail is opened, so its owner is taken back there.
    const resumes = last && (userId ? userId === last.userId : expired);
    if (last) setEntryPath(resumes ? last.path : homePath);
    if (!resumes) lastVisit.current = undefined;
    if (!userId) return holdIncomingLinks(() => (lastVisit.current = undefined));
  }, [userId, expired]);

  return (
    <>
      <StatusBar style={signedIn ? 'dark' : 'light'} />
      <OpenInApp />
      {employee ? (
        <SignedIn
          key={employee.id}
          employee={employee}
          homeBehindLinks={signInWasShown}
          onPathChange={(path) => (lastVisit.current = { userId: employee.id, path })}
        />
      ) : (
        <SignIn />
      )}
      {/* Keyed, so that one user's message is not left for the next. */}
      <ToastHost key={String(signedIn)} />
    </>
  );
}

function Providers(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  useDeviceSignals();
  useEffect(keepPageCurrent, []);

  return (
    <GestureRoot>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <LanguageProvider>
          <SessionProvider>{(fontsLoaded || fontError) && <Gate />}</SessionProvider>
        </LanguageProvider>
      </PaperProvider>
    </GestureRoot>
  );
}

export default function Root(): ReactNode {
  return (
    <SafeAreaProvider>
      <CrashBoundary>
        <Providers />
      </CrashBoundary>
    </SafeAreaProvider>
  );
}
