import type { Employee } from '@expense-approval/core/contracts/account';
import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { navigationTheme } from '@/constants/theme';
import { AccountProvider } from '@/contexts/account';
import { useAccountLanguage } from '@/hooks/account/useAccountLanguage';
import { useCameraRecovery } from '@/hooks/drafts/useCameraRecovery';
import { useClaimFilling } from '@/hooks/drafts/useClaimFilling';
import { useDraftSync } from '@/hooks/drafts/useDraftSync';
import { useLeaveLedger } from '@/hooks/reference/useLeaveLedger';
import { useMe } from '@/hooks/account/useMe';
import { usePush } from '@/hooks/notifications/usePush';
import { useSpending } from '@/hooks/reference/useSpending';
import { closeDrafts, openDrafts } from '@/services/drafts';
import { linkingOptions, navigationRef, pathOf } from './linking';
import { useScreensAhead } from './load-screens';
import Navigator from './navigator';

/** What runs for as long as someone is signed in, whichever screen is open. */
function BackgroundTasks(): ReactNode {
  useMe({ poll: true });
  // Fetched ahead of need, so that the forms' live checks work if the network goes.
  useSpending();
  useLeaveLedger();
  useDraftSync();
  useClaimFilling();
  useCameraRecovery();
  useAccountLanguage();
  usePush();
  useScreensAhead();
  return null;
}

interface Props {
  employee: Employee;
  homeBehindLinks: boolean;
  onPathChange(path: string): void;
}

function Screens({ employee: { id: userId }, homeBehindLinks, onPathChange }: Props): ReactNode {
  const [draftsOpen, setDraftsOpen] = useState(false);
  const [linking] = useState(() => linkingOptions(homeBehindLinks));

  useEffect(() => {
    void openDrafts(userId).finally(() => setDraftsOpen(true));
    return closeDrafts;
  }, [userId]);

  function reportPath(): void {
    const state = navigationRef.getRootState();
    if (state) onPathChange(pathOf(state));
  }

  if (!draftsOpen) return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={reportPath}
      onStateChange={reportPath}
    >
      <Navigator />
      <BackgroundTasks />
    </NavigationContainer>
  );
}

/** Key it by the employee's id. */
export default function SignedIn(props: Props): ReactNode {
  return (
    <AccountProvider employee={props.employee}>
      <Screens {...props} />
    </AccountProvider>
  );
}
