import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountProvider } from '@/contexts/account';
import { useSession } from '@/contexts/session';

export default function SignedInLayout(): ReactNode {
  const { employee } = useSession();
  if (!employee) return null;
  return (
    <AccountProvider key={employee.id} employee={employee}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </AccountProvider>
  );
}
