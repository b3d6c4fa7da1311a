import type { Employee } from '@expense-approval/core/contracts/account';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createQueryClient } from '@/services/queries';
import { closeSyncedCopy, openSyncedCopy } from '@/services/synced-copy';
import { ReferenceProvider } from './reference';

export const AccountContext = createContext<Employee | null>(null);

/** Everything that belongs to one signed-in user. Key it by their id, so that the next user starts afresh. */
export function AccountProvider({
  employee,
  children,
}: PropsWithChildren<{ employee: Employee }>): ReactNode {
  const [client] = useState(createQueryClient);
  const [syncedCopy] = useState(() => openSyncedCopy(employee.id));

  useEffect(() => () => void client.cancelQueries(), [client]);
  useEffect(() => () => closeSyncedCopy(employee.id), [employee.id]);

  return (
    <AccountContext value={employee}>
      <PersistQueryClientProvider client={client} persistOptions={syncedCopy}>
        <ReferenceProvider>{children}</ReferenceProvider>
      </PersistQueryClientProvider>
    </AccountContext>
  );
}
