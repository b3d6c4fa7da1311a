import { type SignedIn, cookieSessionHeader } from '@expense-approval/core/contracts/account';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteHandlerMethod } from 'fastify';
import { OutdatedSession } from '../services/accounts/recent-sessions';
import {
  type SessionActor,
  authenticate,
  recallSession,
  sessionSeconds,
} from '../services/accounts/sessions';
import type { NewSession } from '../services/accounts/sign-in';
import { keepCoverCurrent } from '../services/approving/cover';
import type { Backend } from '../services/backend';
import { Refusal } from '../services/refusal';
import { callsPerMinute, limitBySession } from './rate-limits';

declare module 'fastify' {
  interface FastifyRequest {
    /** Absent on a public route. */
    actor: SessionActor;
  }
  interface FastifyContextConfig {
    /** A route needs a session unless it says this. */
    public?: true;
    /** Its service's first statement checks the session, with `confirmActor`. */
    confirmsSession?: true;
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

/** Answers only once the session has been confirmed, or else read afresh. */
function withConfirmedSession(backend: Backend, handler: RouteHandlerMethod): RouteHandlerMethod {
  return async function (request, reply) {
    try {
      const answer = await handler.call(this, request, reply);
      if (request.actor.unconfirmed)
        throw new Error(`${request.routeOptions.url} did not confirm its session.`);
      return answer;
    } catch (error) {
      if (!(error instanceof OutdatedSession)) throw error;
      request.actor = await authenticate(backend, tokenOf(request));
      await keepCoverCurrent(backend, request.actor);
      return handler.call(this, request, reply);
    }
  };
}

/** Checked before the body is read, so that a stranger cannot make the server parse anything. */
export function requireSessions(api: FastifyInstance, backend: Backend): void {
  const limitCalls = limitBySession(api, callsPerMinute.session);
  api.decorateRequest('actor');
  api.addHook('onRoute', (route) => {
    if (!route.config?.confirmsSession) return;
    route.handler = withConfirmedSession(backend, route.handler);
    // A call that is refused before its first statement, as for a bad body, learns first that its session has ended.
    route.errorHandler = async (error, request) => {
      const isRefused = error instanceof Refusal || (error.statusCode ?? 500) < 500;
      if (isRefused && request.actor?.unconfirmed) await authenticate(backend, tokenOf(request));
      throw error;
    };
  });
  api.addHook('onRequest', async (request) => {
    const { config } = request.routeOptions;
    if (config.public) return;
    const token = tokenOf(request);
    request.actor =
      (config.confirmsSession && recallSession(backend, token)) || (await authenticate(backend, token));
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
