import type { Employee } from '@expense-approval/core/contracts/account';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { subscribeToConnectivity } from '@/services/connectivity';
import { subscribeToSessionRefusal } from '@/services/http';
import { reportLock } from '@/services/payslips/verification';
import {
  endSession,
  finishLogout,
  forgetSession,
  restoreSession,
  startSession,
  type SignInPath,
} from '@/services/session';
import { useProvided } from './required';

interface SessionState {
  /** As of sign-in or start-up; `useMe` has the current record. */
  employee: Employee | null;
  /** The server ended the last session; the user did not. */
  expired: boolean;
}

interface Session extends SessionState {
  signIn(path: SignInPath, body: object): Promise<void>;
  signOut(): Promise<void>;
}

const SessionContext = createContext<Session | null>(null);

/** Tells the server of a sign-out or a lock that happened out of its reach. */
function catchServerUp(): void {
  void finishLogout();
  void reportLock();
}

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const [state, setState] = useState<SessionState>();
  const userId = state?.employee?.id;

  useEffect(() => {
    void restoreSession()
      .catch(() => null)
      .then((employee) => setState({ employee, expired: false }))
      .then(catchServerUp);
    return subscribeToConnectivity((online) => {
      if (online) catchServerUp();
    });
  }, []);

  useEffect(() => {
    if (!userId) return;
    return subscribeToSessionRefusal(() => {
      setState({ employee: null, expired: true });
      void forgetSession(userId);
    });
  }, [userId]);

  const session = useMemo(
    (): Session | undefined =>
      state && {
        ...state,
        async signIn(path, body) {
          setState({ employee: await startSession(path, body), expired: false });
        },
        async signOut() {
          if (state.employee) await endSession(state.employee.id);
          setState({ employee: null, expired: false });
        },
      },
    [state],
  );

  return session && <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useProvided(SessionContext);
}
