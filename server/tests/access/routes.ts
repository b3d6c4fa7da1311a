/** For every route: who may use it, and a call that succeeds for them. */
import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { tmpdir } from 'node:os';
import type { RouteOptions } from 'fastify';
import { buildApp } from '../../src/http/app';
import { pathOf, paths } from '../support/client';
import { password } from '../support/sample-company';
import type { Scene } from './scene';
import { blankPdf } from '../support/documents';

export interface Call {
  path: string;
  body?: any;
  headers?: Record<string, string>;
}

export interface Expectation {
  /** `own`: anyone signed in, about themselves. `owner`, `approver` and `finance`: they alone; 404 for the rest. */
  access: 'public' | 'own' | 'owner' | 'approver' | 'finance';
  /** Another organisation's finance gets past the door, and is answered about their own. */
  forAnyFinance?: true;
  /** By default, the route's path with no body. */
  call?: (scene: Scene) => Partial<Call>;
  /** What an outsider who gets past the door is answered, when that is a refusal other than the usual. */
  answer?: string;
  /** Everyone re-verifies first, so that this is not what stops them. */
  reverified?: true;
}

/** Asks Fastify itself, so that a route counts wherever it was registered and whether or not it is documented. */
export async function registeredRoutes(): Promise<Map<string, RouteOptions>> {
  const routes = new Map<string, RouteOptions>();
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', (route) => {
      // Fastify adds a HEAD twin to each GET, with the same hooks and handler.
      const methods = [route.method]
        .flat()
        .filter((method) => method !== 'HEAD' || !routes.has(`GET ${route.url}`));
      for (const method of methods) routes.set(`${method} ${route.url}`, route);
    });
  subscribe('fastify.initialization', watch);
  const app = await buildApp({ publicUrl: 'http://localhost' } as never, { webFolder: tmpdir() });
  unsubscribe('fastify.initialization', watch);
  await app.close();
  return routes;
}

const own: Expectation = { access: 'own' };
const open: Expectation = { access: 'public' };

const financeList: Expectation = { access: 'finance', forAnyFinance: true };

function onBatch(suffix = '', body?: object): Expectation {
  return { access: 'finance', call: ({ batch }) => ({ path: `/batches/${batch.number}${suffix}`, body }) };
}

function signingIn(body: object, answer: string): Expectation {
  return {
    access: 'public',
    answer,
    call: ({ company }) => ({ body: { email: company.email(randomUUID()), ...body } }),
  };
}

function onDashboard(suffix = '', body?: object): Expectation {
  return {
    access: 'owner',
    call: ({ dashboard }) => ({ path: `/dashboards/${dashboard.id}${suffix}`, body }),
  };
}

function requestRoutes(type: string): [string, Expectation][] {
  const path = `/${paths[type]}`;
  const acting = (
    action,
    access,
    state: 'drafts' | 'pending' | 'returned' | 'approved',
  ): [string, Expectation] => [
    `POST ${path}/:id/${action}`,
    {
      access,
      call: ({ [state]: { [type]: request } }) => ({
        path: `${pathOf(request)}/${action}`,
        body: { version: request.version, comment: 'For the record' },
      }),
    },
  ];
  return [
    [`GET ${path}`, own],
    [`GET ${path}/:id`, { access: 'approver', call: ({ pending }) => ({ path: pathOf(pending[type]) }) }],
    [`DELETE ${path}/:id`, { access: 'owner', call: ({ drafts }) => ({ path: pathOf(drafts[type]) }) }],
    [
      `PUT ${path}/:id`,
      {
        access: 'owner',
        call: ({ drafts, fields }) => ({
          path: pathOf(drafts[type]),
          body: { ...fields[type], version: drafts[type].version },
        }),
      },
    ],
    acting('submit', 'owner', 'drafts'),
    acting('dismiss', 'owner', 'returned'),
    type === 'expense' ? acting('void', 'finance', 'approved') : acting('cancel', 'owner', 'approved'),
    acting('withdraw', 'owner', 'pending'),
    [
      `POST ${path}/:id/remind`,
      { access: 'owner', call: ({ pending }) => ({ path: `${pathOf(pending[type])}/remind` }) },
    ],
    [
      `POST ${path}/:id/comments`,
      {
        access: 'approver',
        call: ({ pending }) => ({
          path: `${pathOf(pending[type])}/comments`,
          body: { text: 'Who else came?' },
        }),
      },
    ],
    ...['approve', 'reject', 'return'].map((action) => acting(action, 'approver', 'pending')),
  ];
}

export const expectations: Record<string, Expectation> = {
  'GET /': open,
  'GET /app': open,
  'GET /app/*': { access: 'public', call: () => ({ path: '/app/trips' }) },
  'GET /health': open,
  'GET /openapi.json': open,

  'POST /auth/login': signingIn({ password }, '401 wrongPassword'),
  'POST /auth/code/request': signingIn({ language: 'en' }, '202'),
  'POST /auth/code/verify': signingIn({ code: '123456' }, '401 expiredCode'),
  'POST /auth/password/reset': signingIn({ code: '123456', newPassword: password }, '401 expiredCode'),
  'POST /auth/reverify': { access: 'own', call: () => ({ body: { password, issueDeviceSecret: true } }) },
  'DELETE /auth/reverify': own,
  'POST /auth/logout': own,
  'GET /me': own,
  'PATCH /me': { access: 'own', call: () => ({ body: { language: 'zh', notifyByEmail: false } }) },
  'PUT /me/away': { access: 'own', call: () => ({ body: { from: '2098-06-02', to: '2098-06-06' } }) },
  'DELETE /me/away': own,
  'GET /colleagues': own,
  'GET /notifications': own,
  'POST /device-tokens': { access: 'own', call: () => ({ body: { token: 'local-1', platform: 'android' } }) },
  'DELETE /device-tokens/:token': {
    access: 'own',
    call: ({ deviceToken }) => ({ path: `/device-tokens/${deviceToken}` }),
  },

  'POST /files': {
    access: 'own',
    call: () => ({
      body: Buffer.from(
        `--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n${blankPdf()}\r\n--edge--\r\n`,
      ),
      headers: { 'content-type': 'multipart/form-data; boundary=edge' },
    }),
  },
  'GET /files/:id/reading': {
    access: 'approver',
    call: ({ fileId }) => ({ path: `/files/${fileId}/reading` }),
  },
  'GET /files/:id': { access: 'approver', call: ({ fileId }) => ({ path: `/files/${fileId}` }) },

  ...Object.fromEntries(Object.keys(paths).flatMap(requestRoutes)),
  'GET /trips/:id/pdf': {
    access: 'approver',
    call: ({ pending }) => ({ path: `${pathOf(pending.trip)}/pdf` }),
  },
  'GET /claims/:id/pdf': {
    access: 'approver',
    call: ({ pending }) => ({ path: `${pathOf(pending.expense)}/pdf` }),
  },
  'GET /approvals': own,
  'GET /reference': own,
  'GET /exchange-rates': {
    access: 'own',
    call: () => ({ path: '/exchange-rates?currency=USD&date=2027-03-01' }),
  },
  'GET /spending': own,
  'GET /leave-ledger': own,
  'GET /leave-balances': own,

  'GET /register': financeList,
  'GET /register/choices': financeList,
  'GET /register/file': financeList,
  'GET /payables': financeList,
  'GET /batches': financeList,
  'POST /batches': {
    access: 'finance',
    call: ({ approved }) => ({ body: { claimIds: [approved.expense.id] } }),
  },
  'GET /batches/:number': onBatch(),
  'GET /batches/:number/file': onBatch('/file'),
  'POST /batches/:number/paid': onBatch('/paid', { paidOn: '2024-05-06', reference: 'Transfer 1' }),

  'GET /payslips': own,
  'GET /payslips/:period': { access: 'owner', reverified: true, call: () => ({ path: '/payslips/2024-05' }) },
  'GET /indicators': own,
  'GET /indicators/:code/readings': { access: 'own', call: () => ({ path: '/indicators/revenue/readings' }) },
  'GET /dashboards': own,
  'GET /dashboards/:id': onDashboard(),
  'GET /dashboards/:id/readings': onDashboard('/readings'),
  'PUT /dashboards/:id': onDashboard('', {
    name: 'Sales',
    cards: [{ indicatorId: 'headcount' }],
    version: 1,
  }),
  'DELETE /dashboards/:id': onDashboard(),
};

export function callOf(route: string, scene: Scene): Call & { method: string } {
  const [method, path] = route.split(' ');
  return { method, path, ...expectations[route].call?.(scene) };
}

/** Whether a successful call leaves the scene unfit for the next route. */
export function usesUpScene(route: string) {
  const { access } = expectations[route];
  return (
    route === 'POST /auth/logout' ||
    (!route.startsWith('GET') && ['owner', 'approver', 'finance'].includes(access))
  );
}

export function entitledTo(route: string, scene: Scene) {
  const { access } = expectations[route];
  return access === 'approver' || access === 'finance' ? scene[access] : scene.owner;
}
