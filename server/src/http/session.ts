import { type SignedIn, cookieSessionHeader } from '@expense-approval/core/contracts/account';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { type SessionActor, authenticate, sessionSeconds } from '../services/accounts/sessions';
import type { NewSession } from '../services/accounts/sign-in';
import { keepCoverCurrent } from '../services/approving/cover';
import type { Backend } from '../services/backend';
import { callsPerMinute, limitBySession } from './rate-limits';

declare module 'fastify' {
  interface FastifyRequest {
    /** Absent on a public route. */
    actor: SessionActor;
  }
  interface FastifyContextConfig {
    /** A route needs a session unless it says this. */
    public?: true;
  }
}

export const sessionCookie = 'expense_session';

function usesCookie(request: FastifyRequest): boolean {
  return request.headers[cookieSessionHeader.name] === cookieSessionHeader.value;
}

/** A page of another origin cannot add the header, so it cannot use the cookie to change anything. */
function tokenOf(request: FastifyRequest): string | undefined {
  const bearer = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (bearer) return bearer;
  const onlyReads = request.method === 'GET' || request.method === 'HEAD';
  return onlyReads || usesCookie(request) ? request.cookies[sessionCookie] : undefined;
}

/** Checked before the body is read, so that a stranger cannot make the server parse anything. */
export function requireSessions(api: FastifyInstance, backend: Backend): void {
  const limitCalls = limitBySession(api, callsPerMinute.session);
  api.decorateRequest('actor');
  api.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.public) return;
    request.actor = await authenticate(backend, tokenOf(request));
    await limitCalls(request);
    await keepCoverCurrent(backend, request.actor);
  });
}

/** For a browser, whose scripts then never see the token. Anyone else gets it in the answer. */
export function setSessionCookie(backend: Backend, reply: FastifyReply, session: NewSession): SignedIn {
  if (!usesCookie(reply.request)) return session;
  reply.setCookie(sessionCookie, session.token, {
    path: '/',
    httpOnly: true,
    sameSite: 'strict',
    secure: reply.request.protocol === 'https' || backend.publicUrl.startsWith('https:'),
    maxAge: sessionSeconds,
  });
  return { ...session, token: null };
}
