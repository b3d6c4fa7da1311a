import { Stack } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AccountProvider } from '@/contexts/account';
import { useSession } from '@/contexts/session';
import { useAccountLanguage } from '@/hooks/useAccountLanguage';
import { useDraftSync } from '@/hooks/useDraftSync';
import { useLeaveLedger } from '@/hooks/useLeaveLedger';
import { useMe } from '@/hooks/useMe';
import { usePush } from '@/hooks/usePush';
import { useSpending } from '@/hooks/useSpending';
import { closeDrafts, openDrafts } from '@/services/drafts';

/** What runs for as long as someone is signed in, whichever screen is open. */
function Upkeep(): ReactNode {
  useMe({ poll: true });
  // Fetched ahead of need, so that the forms' live checks work if the network goes.
  useSpending();
  useLeaveLedger();
  useDraftSync();
  useAccountLanguage();
  usePush();
  return null;
}

function Screens({ userId }: { userId: string }): ReactNode {
  const [draftsOpen, setDraftsOpen] = useState(false);

  useEffect(() => {
    void openDrafts(userId).finally(() => setDraftsOpen(true));
    return closeDrafts;
  }, [userId]);

  if (!draftsOpen) return null;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <Upkeep />
    </>
  );
}

export default function SignedInLayout(): ReactNode {
  const { employee } = useSession();
  if (!employee) return null;
  return (
    <AccountProvider key={employee.id} employee={employee}>
      <Screens userId={employee.id} />
    </AccountProvider>
  );
}
