import { limits } from '@expense-approval/core/limits';
import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import { secondsInYear } from 'date-fns/constants';
import Fastify, { type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import type { Backend } from '../services/backend';
import { notFound } from '../services/refusal';
import { appLinks, type PhoneApp } from './app-links';
import { describeRoutes } from './openapi';
import { problemHandler, sendProblem, validateWithZod } from './problems';
import { authRoutes } from './routes/auth';
import { dashboardRoutes } from './routes/dashboards';
import { fileRoutes } from './routes/files';
import { financeRoutes } from './routes/finance';
import { healthRoutes } from './routes/health';
import { indicatorRoutes } from './routes/indicators';
import { meRoutes } from './routes/me';
import { notificationRoutes } from './routes/notifications';
import { payslipRoutes } from './routes/payslips';
import { printingRoutes } from './routes/printing';
import { referenceRoutes } from './routes/reference';
import { requestRoutes } from './routes/requests';
import type { Routes } from './routing';
import { requireSessions } from './session';
import { webApp } from './web-app';

const resources: Routes[] = [
  // One line a resource.
  authRoutes,
  dashboardRoutes,
  fileRoutes,
  financeRoutes,
  healthRoutes,
  indicatorRoutes,
  meRoutes,
  notificationRoutes,
  payslipRoutes,
  printingRoutes,
  referenceRoutes,
  requestRoutes,
];

export interface AppSettings {
  /** The app's web build. Without it only the API is served. */
  webFolder?: string;
  /** The addresses or ranges of proxies whose X-Forwarded headers are believed. */
  trustProxy?: string | string[];
  phoneApp?: PhoneApp;
}

/** Fixed, because helmet works its headers out anew on every call. Only the web app needs all of those. */
const apiHeaders = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
};

/** JSON is the only body, and an empty one is no body, whatever its content type says. */
function readJsonBodies(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

const apiRoutes: FastifyPluginAsync<{ backend: Backend }> = async (api, { backend }) => {
  await api.register(cookie);
  await api.register(rateLimit, { global: false, timeWindow: '1 minute' });
  await describeRoutes(api);
  api.setValidatorCompiler(validateWithZod);
  // Response schemas give types and the OpenAPI document. Running them as well would double an answer's cost.
  api.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  readJsonBodies(api);
  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers(apiHeaders);
    done();
  });
  requireSessions(api, backend);
  for (const routes of resources) await api.register(routes, { backend });
};

export async function buildApp(backend: Backend, settings: AppSettings = {}): Promise<FastifyInstance> {
  const answerWithProblem = problemHandler(backend.log);
  const app = Fastify({
    bodyLimit: limits.jsonBytes,
    trustProxy: settings.trustProxy,
    // Long enough for the largest PDF on a poor mobile connection.
    requestTimeout: 5 * 60_000,
    routerOptions: { maxParamLength: 2 * limits.text },
    frameworkErrors: answerWithProblem,
    // Calls that arrive on an open connection during a shutdown are served, and that connection is then closed.
    return503OnClosing: false,
  });
  app.setErrorHandler(answerWithProblem);
  app.setNotFoundHandler((_request, reply) => sendProblem(reply, notFound().problem));
  if (backend.publicUrl.startsWith('https:')) {
    app.addHook('onRequest', (_request, reply, done) => {
      reply.header('strict-transport-security', `max-age=${secondsInYear}`);
      done();
    });
  }
  await app.register(apiRoutes, { backend });
  if (settings.phoneApp) await app.register(appLinks, { phoneApp: settings.phoneApp });
  if (settings.webFolder) await app.register(webApp, { folder: settings.webFolder });
  return app;
}
