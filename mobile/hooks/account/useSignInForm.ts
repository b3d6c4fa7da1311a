import {
  codeRequestSchema,
  codeVerifySchema,
  loginSchema,
  passwordResetSchema,
} from '@expense-approval/core/contracts/account';
import { fieldErrorsOf, type FieldError } from '@expense-approval/core/contracts/problem';
import { useState, useSyncExternalStore } from 'react';
import type * as z from 'zod';
import { useSession } from '@/contexts/session';
import { ApiProblem, callApi } from '@/services/http';
import { useCurrentError } from '@/hooks/device/useCurrentError';
import { useI18n } from '@/hooks/wording/useI18n';

const resendAfterMs = 60_000;

/** The three ways in. The last two first need an emailed code. */
const methods = {
  password: { path: '/auth/login', schema: loginSchema },
  code: { path: '/auth/code/verify', schema: codeVerifySchema },
  reset: { path: '/auth/password/reset', schema: passwordResetSchema },
} as const;

type SignInMethod = keyof typeof methods;

const blank = { email: '', password: '', code: '', newPassword: '' };
type FieldName = keyof typeof blank;

export interface SignInForm {
  method: SignInMethod;
  /** The address that a code was sent to, once one was. */
  sentTo: string | null;
  /** The latest request for a code failed, so only an earlier code can be entered. */
  noNewCode: boolean;
  secondsUntilResend: number;
  busy: 'signIn' | 'sendCode' | null;
  failure: unknown;
  field(name: FieldName): { value: string; error: string | undefined; onChangeText(text: string): void };
  switchTo(method: SignInMethod): void;
  sendCode(): Promise<void>;
  signIn(): Promise<void>;
}

function everySecond(tick: () => void): () => void {
  const timer = setInterval(tick, 1000);
  return () => clearInterval(timer);
}

function useSecondsUntil(moment: number): number {
  return useSyncExternalStore(everySecond, () => Math.max(0, Math.ceil((moment - Date.now()) / 1000)));
}

export function useSignInForm(): SignInForm {
  const session = useSession();
  const { language, describeFault } = useI18n();
  const [method, setMethod] = useState<SignInMethod>('password');
  const [values, setValues] = useState(blank);
  const [faults, setFaults] = useState<FieldError[]>([]);
  const [failure, setFailure] = useState<unknown>(null);
  const [busy, setBusy] = useState<SignInForm['busy']>(null);
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [noNewCode, setNoNewCode] = useState(false);
  const [lastCode, setLastCode] = useState({ email: '', resendAt: 0 });
  const currentFailure = useCurrentError(failure);
  const secondsUntilResend = useSecondsUntil(lastCode.resendAt);

  async function attempt<Body>(
    task: SignInForm['busy'],
    schema: z.ZodType<Body> & { shape: object },
    send: (body: Body) => Promise<void>,
  ): Promise<void> {
    if (busy) return;
    const parsed = schema.safeParse(
      Object.fromEntries(Object.entries(values).filter(([name]) => name in schema.shape)),
    );
    setFailure(null);
    setFaults(parsed.error ? fieldErrorsOf(parsed.error) : []);
    if (!parsed.success) return;
    setBusy(task);
    try {
      await send(parsed.data);
    } catch (error) {
      setFailure(error);
      if (error instanceof ApiProblem) setFaults(error.problem.errors);
    }
    setBusy(null);
  }

  async function requestCode(email: string): Promise<void> {
    try {
      await callApi('POST', '/auth/code/request', { body: { email, language } });
    } catch (error) {
      setNoNewCode(true);
      // The app may have been closed for reading the mail, and the code in that mail still needs its field.
      if (error instanceof ApiProblem && error.problem.code === 'tooManyRequests') setSentTo(email);
      throw error;
    }
    setLastCode({ email, resendAt: Date.now() + resendAfterMs });
    setValues((current) => ({ ...current, code: '' }));
  }

  return {
    method,
    // A code that was sent may be answered for after the user has gone back to their password.
    sentTo: method === 'password' ? null : sentTo,
    noNewCode,
    secondsUntilResend,
    busy,
    failure: currentFailure,

    field(name) {
      const fault = faults.find(({ path }) => path === name);
      return {
        value: values[name],
        error: fault && describeFault(fault),
        onChangeText(text) {
          setValues((current) => ({ ...current, [name]: text }));
          setFaults((current) => current.filter(({ path }) => path !== name));
        },
      };
    },

    switchTo(next) {
      setMethod(next);
      setSentTo(null);
      setFaults([]);
      setFailure(null);
    },

    sendCode: () =>
      attempt('sendCode', codeRequestSchema, async ({ email }) => {
        // One code serves both methods, so the one just sent is still the one to type.
        if (email !== lastCode.email || secondsUntilResend === 0) await requestCode(email);
        setSentTo(email);
        setNoNewCode(false);
      }),

    signIn: () =>
      attempt<object>('signIn', methods[method].schema, (body) => session.signIn(methods[method].path, body)),
  };
}
