import {
  type SignedIn,
  codeRequestSchema,
  codeVerifySchema,
  loginSchema,
  passwordResetSchema,
  reverifiedSchema,
  reverifySchema,
  signedInSchema,
} from '@expense-approval/core/contracts/account';
import type { FastifyReply } from 'fastify';
import { requestCode } from '../../services/accounts/codes';
import { endReverification, reverify } from '../../services/accounts/reverify';
import { endSession } from '../../services/accounts/sessions';
import {
  type NewSession,
  resetPassword,
  signInWithCode,
  signInWithPassword,
} from '../../services/accounts/sign-in';
import { type Routes, noContent } from '../routing';
import { sessionCookie, setSessionCookie } from '../session';
import { type SignInCall, SignInThrottle } from '../sign-in-throttle';

export const authRoutes: Routes = (app, { backend }, done) => {
  const throttle = new SignInThrottle();
  const config = { public: true } as const;
  const response = { 200: signedInSchema };

  async function attempt(
    request: SignInCall,
    reply: FastifyReply,
    signIn: () => Promise<NewSession>,
  ): Promise<SignedIn> {
    return setSessionCookie(backend, reply, await throttle.attempt(request, signIn));
  }

  app.post(
    '/auth/login',
    { config, schema: { summary: 'Sign in with a password', body: loginSchema, response } },
    (request, reply) => attempt(request, reply, () => signInWithPassword(backend, request.body)),
  );

  app.post(
    '/auth/code/request',
    {
      config,
      schema: { summary: 'Email a one-time code', body: codeRequestSchema, response: { 202: noContent } },
    },
    async (request, reply) => {
      await throttle.inTurn(request, () => requestCode(backend, request.body));
      return reply.status(202).send();
    },
  );

  app.post(
    '/auth/code/verify',
    { config, schema: { summary: 'Sign in with an emailed code', body: codeVerifySchema, response } },
    (request, reply) => attempt(request, reply, () => signInWithCode(backend, request.body)),
  );

  app.post(
    '/auth/password/reset',
    {
      config,
      schema: {
        summary: 'Set a password with an emailed code, and sign in',
        body: passwordResetSchema,
        response,
      },
    },
    (request, reply) => attempt(request, reply, () => resetPassword(backend, request.body)),
  );

  app.post(
    '/auth/reverify',
    {
      schema: {
        summary: 'Let this session open payslips for five minutes',
        body: reverifySchema,
        response: { 200: reverifiedSchema },
      },
    },
    ({ actor, body }) => reverify(backend, actor, body),
  );

  app.delete(
    '/auth/reverify',
    { schema: { summary: 'Lock payslips again for this session', response: { 204: noContent } } },
    async ({ actor }, reply) => {
      await endReverification(backend, actor);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'End this session', response: { 204: noContent } } },
    async ({ actor }, reply) => {
      await endSession(backend, actor);
      return reply.clearCookie(sessionCookie).status(204).send();
    },
  );
  done();
};
